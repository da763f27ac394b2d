import { randomUUID } from "node:crypto";

const id = last => `00000000-0000-4000-8000-${String(last).padStart(12, "0")}`;

export const inSeconds = seconds => new Date(Date.now() + seconds * 1000).toISOString();

export const CODE = "123456";
export const TOKENS = { access_token: "access-1", refresh_token: "refresh-1" };

export const CONFIG = {
	currency: "EUR",
	country: "FO",
	emergency_number: "112",
	sign_in_channels: ["email", "phone"],
	payment_methods: ["cash", "card"],
	region: {
		name: "Test region",
		bounds: [-7.7, 61.3, -6.2, 62.4],
		start: { label: "Main town", lat: 62.01, lng: -6.77 },
	},
	demo: null,
};

export const CUSTOMER = {
	id: id(1),
	role: "customer",
	name: "Test customer",
	phone: "+12025550123",
};
export const DRIVER = {
	id: id(2),
	role: "driver",
	name: "Test driver",
	phone: "+12025550124",
};

export const VEHICLE = {
	id: id(3),
	make: "Toyota",
	model: "Yaris",
	year: 2019,
	plate: "AB 123",
	type: "car",
	drivable: true,
	needs_flatbed: false,
};

const TRUCK = {
	truck_type: "flatbed",
	truck_model: "Iveco Daily",
	truck_plate: "TT 100",
	portrait_url: null,
	rating_avg: 4.8,
	rating_count: 12,
};

export const DRIVER_ACCOUNT = {
	...TRUCK,
	profile_id: DRIVER.id,
	licence_number: "L-100",
	services_offered: ["breakdown", "accident_tow", "transport", "roadside"],
	doc_photo_urls: [],
	verification: "approved",
	verification_reason: null,
	online: false,
	offline_reason: null,
	version: 1,
};

/** A cash repair on the spot that the test driver has just accepted, with any `changes`. */
export const aJob = changes => ({
	id: id(4),
	status: "assigned",
	version: 3,
	customer_id: CUSTOMER.id,
	driver_id: DRIVER.id,
	vehicle_id: VEHICLE.id,
	vehicle: { ...VEHICLE, id: undefined },
	service: "breakdown",
	problem: "wont_start",
	unsafe_location: false,
	note: null,
	pickup_lat: 62.01,
	pickup_lng: -6.77,
	pickup_address: "1 Harbour Road",
	drop_lat: null,
	drop_lng: null,
	drop_address: null,
	distance_km: 0,
	duration_s: 0,
	polyline: null,
	price: 5000,
	price_lines: [{ kind: "base", amount: 5000 }],
	payout: 4000,
	currency: "EUR",
	eta_s: 420,
	expires_at: inSeconds(600),
	amount_owed: 0,
	intercity_price: null,
	search_radius_km: 10,
	search_ends_at: inSeconds(300),
	driver: { name: DRIVER.name, ...TRUCK },
	customer: { name: CUSTOMER.name, phone: CUSTOMER.phone },
	late_cancel_fee: 1500,
	free_cancel_until: inSeconds(120),
	cancel_fee_now: 0,
	cancel_fee: 0,
	cancelled_by: null,
	payment_method: "cash",
	amount_charged: 0,
	amount_unpaid: 0,
	amount_refunded: 0,
	photo_urls: [],
	pickup_photo_urls: [],
	drop_photo_urls: [],
	needs_tow: false,
	disputes: [],
	created_at: inSeconds(-60),
	confirmed_at: inSeconds(-30),
	assigned_at: inSeconds(0),
	completed_at: null,
	ended_at: null,
	...changes,
});

const OFFERED = [
	...["driver_id", "service", "problem", "note", "unsafe_location", "eta_s", "polyline"],
	...[
		"pickup_lat",
		"pickup_lng",
		"pickup_address",
		"drop_lat",
		"drop_lng",
		"drop_address",
	],
	...["distance_km", "payout", "currency", "payment_method"],
];

/** The same job as its driver was offered it, with the full 30 seconds left. */
export const anOffer = changes => ({
	...Object.fromEntries(OFFERED.map(field => [field, aJob()[field]])),
	id: randomUUID(),
	job_id: aJob().id,
	response: "pending",
	expires_at: inSeconds(30),
	pickup_distance_km: 3.2,
	tow_polyline: null,
	vehicle: { ...VEHICLE, id: undefined, plate: undefined },
	...changes,
});
