/** Height and weight decide which roads a truck may use. */
export const TRUCKS = {
	flatbed: { label: "Flatbed", height_m: 3.2, weight_t: 7.5, canTow: true },
	wheel_lift: { label: "Wheel-lift", height_m: 3.2, weight_t: 7.5, canTow: true },
	carrier: { label: "Car carrier", height_m: 4, weight_t: 18, canTow: true },
	service_van: { label: "Service van", height_m: 2.6, weight_t: 3.5, canTow: false },
};

export const TRUCK_TYPES = Object.keys(TRUCKS);

export const VEHICLE_TYPES = {
	car: "Car",
	suv: "SUV",
	van: "Van",
	motorbike: "Motorbike",
};

/** Why a driver cannot go online, for each verification but "approved". */
export const NOT_APPROVED_REASONS = {
	pending: "You can go online once your documents have been approved.",
	rejected: "Your application was rejected. Submit it again to go online.",
	suspended: "Your account is suspended, so you cannot go online.",
};
