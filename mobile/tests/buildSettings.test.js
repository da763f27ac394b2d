import { readBuildSettings } from "../buildSettings";

test("build settings have defaults, also when left empty", () => {
	expect(
		readBuildSettings({ BUILD_NUMBER: " 7 ", APP_ID: "", GOOGLE_MAPS_KEY: "" }),
	).toEqual({
		APP_NAME: "Tow Truck",
		APP_ID: "org.example.towtruck",
		BUILD_NUMBER: 7,
	});
});

test.each([
	["BUILD_NUMBER", "1.2"],
	["BUILD_NUMBER", "0"],
	["BUILD_NUMBER", "seven"],
	["APP_ID", "towtruck"],
	["APP_ID", "com.my-company.tow"],
])("%s=%s is refused by name", (name, value) => {
	expect(() => readBuildSettings({ [name]: value })).toThrow(`${name} must`);
});
