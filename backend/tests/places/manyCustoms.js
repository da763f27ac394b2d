import { drawExtract } from "./madeUpExtract.js";

/** A coast road through places that each write their addresses as another country does. */
export const manyCustoms = () =>
	drawExtract(({ node, way }) => {
		const street = (name, ...spots) => way({ highway: "residential", name }, ...spots);
		const housesOn = (name, city, postcode) => (spot, number) =>
			node(spot, {
				"addr:housenumber": number,
				...(name && { "addr:street": name }),
				...(city && { "addr:city": city }),
				...(postcode && { "addr:postcode": postcode }),
			});

		node([0, 30], { place: "town", name: "Corby", population: "9000" });
		street("Quay Road", [-600, 0], [0, 0], [600, 0]);
		street("Mill Lane", [0, 0], [0, 500]);
		street("Im Stock", [600, 0], [600, -300]);
		way(
			{ highway: "primary", name: "Harbour Tunnel", tunnel: "yes" },
			[300, -200],
			[300, 200],
		);
		const quay = housesOn("Quay Road", "Corby", "ZZ9 1BB");
		quay([100, 15], "8");
		quay([150, -15], "11");
		quay([200, 15], "2");
		quay([-200, 15], "Unit 5");
		quay([-300, 15], "36-40");
		const mill = housesOn("Mill Lane", "Corby", "ZZ9 2CD");
		mill([40, 12], "2");
		mill([15, 200], "8");
		mill([-15, 300], "21");
		mill([-15, 400], "29");
		way({ "addr:interpolation": "odd" }, [-15, 300], [-15, 400]);
		housesOn()([-15, 60], "3");
		housesOn("Im Stock", "Corby")([615, -200], "5");
		node([15, 100], { building: "house", "addr:housename": "Rose Cottage" });

		node([-100, -20], { shop: "supermarket", name: "Pennywise" });
		node([-120, -20], { shop: "gift", name: "Gift Shop" });
		node([-140, -20], { amenity: "parking" });
		node([-60, -20], { amenity: "parking", access: "private" });
		node([-160, -20], { shop: "car", name: "Quay Cars" });
		node([-180, -20], { shop: "car", name: "Lot Cars", "service:vehicle:repairs": "no" });
		node([20, 450], {
			shop: "car_repair",
			name: "Hill Motors",
			opening_hours: "Mo-Fr 08:00-17:00",
		});

		way({ highway: "tertiary" }, [-600, 0], [-3500, 0], [-6000, 0], [-6000, -800]);
		const fence = [
			[-3400, -30],
			[-5800, -30],
			[-5800, -1600],
			[-3400, -1600],
			[-3400, -30],
		];
		way({ aeroway: "aerodrome", name: "Corby Field", iata: "ZZZ" }, ...fence);
		node([-3500, -60], { aeroway: "terminal" });

		node([10_000, 30], { place: "village", name: "Veldam" });
		way({ highway: "tertiary" }, [600, 0], [9500, 0]);
		street("Molenstraat", [9500, 0], [10_000, 0], [10_500, 0]);
		street("Садовая улица", [10_000, 0], [10_000, -400]);
		housesOn("Molenstraat", "Veldam", "3561GT")([9900, 15], "49");
		housesOn("Molenstraat", "Veldam", "3561GT")([9800, 15], "31");
		housesOn("Садовая улица", "Veldam")([10_015, -100], "4");
		housesOn("Садовая улица", "Veldam")([10_015, -200], "4 с1");
		node([10_200, 20], { shop: "supermarket", name: "Spaarzaam" });
		node([10_300, 20], { shop: "tyres", name: "Treadwell" });

		// A clipped city: its neighbourhoods are on the map, and the city itself is not.
		node([20_000, 300], { place: "neighbourhood", name: "Hollin" });
		node([22_200, 300], { place: "neighbourhood", name: "Bellmere" });
		node([50_000, 0], { place: "hamlet", name: "Far End" });
		node([21_000, 5000], { place: "state", name: "New State", ref: "NS" });
		street("237th Street", [19_500, 0], [40_000, 0]);
		housesOn("237th Street", undefined, "11428")([20_000, 15], "80-50");
		housesOn("237th Street", undefined, "11428")([19_800, 15], "80-02");

		node([90_000, 30], { place: "village", name: "Faraway" });
		street("Quay Road", [89_800, 0], [90_200, 0]);
		housesOn("Quay Road", "Faraway")([90_000, 15], "500");

		const motorway = { highway: "motorway", ref: "A12", name: "Cross Parkway" };
		way(motorway, [0, 1000], [4000, 1000], [5000, 1000]);
		way(motorway, [5000, 1000], [8000, 1000], [9000, 1000]);
		way(motorway, [9000, 1030], [4000, 1030], [0, 1030]);
		const exit = (spot, ref, name) =>
			node(spot, { highway: "motorway_junction", ref, ...(name && { name }) });
		exit([4000, 1000], "28A", "Dunmore");
		exit([4000, 1030], "28A", "Dunmore");
		exit([8000, 1000], "31");
		node([5000, 990], { highway: "milestone", distance: "61" });
		node([6000, 990], { highway: "milestone", distance: "62" });
	});
