import { expect, test } from "vitest";
import { readCoordinates } from "../../gateways/places/search/coordinates.js";

test.each([
	"62.0107, -6.7741",
	"62.0107,-6.7741",
	"(62.0107 −6.7741)",
	"62,0107 -6,7741",
	"62,0107; -6,7741",
	"62,0107,-6,7741",
	"lat: 62.0107, lng: -6.7741",
	"62.0107° N, 6.7741° W",
	"6.7741W 62.0107N",
	"62°0.642'N 6°46.446'W",
	"N 62 00.642 W 006 46.446",
	"62° 0,642′, -6° 46,446′",
	"62°00′38.5″N 6°46′26.8″W",
	"Broken down at 62.0107, -6.7741, please hurry",
	"geo:62.0107,-6.7741;u=35",
	"geo:0,0?q=62.0107,-6.7741(My car)",
	"I am here: https://maps.google.com/?q=62.0107%2C-6.7741",
	"https://www.google.com/maps/@62.0107,-6.7741,15z",
	"https://www.google.com/maps/place/Pin/@61.5,-6.1,15z/data=!3d62.0107!4d-6.7741",
	"https://www.google.com/maps/search/62.0107,+-6.7741",
	"https://www.google.com/maps/place/x/data=!8m2!3d61.5!4d-6.1!3m5!8m2!3d62.0107!4d-6.7741",
	"https://www.google.com/maps/dir/61.5,-6.1/62.0107,-6.7741/@61.7,-6.4,9z",
	"https://www.google.com/maps/dir/A/B/@61.7,-6.4,9z/data=!1d-6.1!2d61.5!1d-6.7741!2d62.0107",
	"https://yandex.ru/maps/?ll=-6.7741%2C62.0107&z=17",
	"https://yandex.com/maps/?ll=-6.1,61.5&whatshere%5Bpoint%5D=-6.7741%2C62.0107",
	"https://yandex.ru/maps/?ll=-6.1,61.5&rtext=61.5,-6.1~62.0107,-6.7741",
	"https://2gis.ru/geo/-6.7741,62.0107",
	"62,0107° с. ш. 6,7741° з. д.",
	"https://maps.apple.com/?ll=62.0107,-6.7741&q=Pin",
	"https://www.openstreetmap.org/#map=17/62.0107/-6.7741",
	"https://www.openstreetmap.org/?mlat=62.0107&mlon=-6.7741#map=9/61.5/-6.1",
	"https://waze.com/ul?ll=62.0107%2C-6.7741&navigate=yes",
	"https://www.bing.com/maps?cp=62.0107~-6.7741",
])("reads %s", text => {
	const { lat, lng } = readCoordinates(text);
	expect(lat).toBeCloseTo(62.0107, 4);
	expect(lng).toBeCloseTo(-6.7741, 4);
});

test.each([
	["51.4779, 0", { lat: 51.4779, lng: 0 }],
	["47,141 9,5215", { lat: 47.141, lng: 9.5215 }],
	["47,141 9,521", { lat: 47.141, lng: 9.521 }],
	["47,14 9,52", { lat: 47.14, lng: 9.52 }],
	["33°30'S 151°15'E", { lat: -33.5, lng: 151.25 }],
	["-0°30', -0°15'", { lat: -0.5, lng: -0.25 }],
])("reads %s", (text, point) => {
	expect(readCoordinates(text)).toEqual(point);
});

test("O is east or west, whichever the searcher is", () => {
	const lngFrom = lng => readCoordinates("47,1° N, 3,5° O", { lat: 47, lng }).lng;
	expect([9, -2].map(lngFrom)).toEqual([3.5, -3.5]);
});

test.each([
	"64, 100",
	"64,100",
	"62,0107",
	"91.5, 10.5",
	"10.5, 181.5",
	"62°75'N 6°10'W",
	"62.5N 6.5N",
	"geo:0,0?q=Main+Street",
	"https://maps.app.goo.gl/short",
	"https://maps.example/?q=%E0%A4%A",
])("finds no point in %s", text => {
	expect(readCoordinates(text)).toBeNull();
});
