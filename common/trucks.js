const TOW_TRUCK = { height_m: 3.2, width_m: 2.3, length_m: 8, weight_t: 7.5 };
const CARRIER = { height_m: 4, width_m: 2.55, length_m: 12, weight_t: 18 };
const VAN = { height_m: 2.6, width_m: 2, length_m: 6, weight_t: 3.5 };

/** Size and weight decide which roads a truck may use. */
export const TRUCKS = {
	flatbed: { label: "Flatbed", ...TOW_TRUCK, canTow: true },
	wheel_lift: { label: "Wheel-lift", ...TOW_TRUCK, canTow: true },
	carrier: { label: "Car carrier", ...CARRIER, canTow: true },
	service_van: { label: "Service van", ...VAN, canTow: false },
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
