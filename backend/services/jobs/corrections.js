// What a customer can put right after Confirm. The price stays as it is.
import {
	PICKUP_LEEWAY_M,
	Refusal,
	SAME_PLACE_M,
	canMovePickup,
	conflict,
	dropOffOf,
	followUpTo,
	formatKm,
	isActive,
	isTow,
	metresBetween,
	pickupOf,
} from "@towtruck/common";
import { tidyContact } from "../accounts/contactPerson.js";
import * as driverRecords from "../drivers/driverRecords.js";
import { labelOf } from "../geo/geo.js";
import { hoursAtDropOff } from "../geo/serviceCentres.js";
import * as offers from "../matching/offers.js";
import { pick } from "../support/pick.js";
import { orIfRefused } from "../support/refusals.js";
import * as jobRecords from "./jobRecords.js";
import * as pricing from "./pricing.js";
import * as tariffs from "./tariffs.js";

const PINS = {
	pickup: ["pickup_lat", "pickup_lng", "pickup_heading"],
	drop: ["drop_lat", "drop_lng"],
};

const PARTS = {
	pickup: [...PINS.pickup, "pickup_address"],
	drop: [...PINS.drop, "drop_address"],
	plate: ["plate"],
	note: ["note"],
	contact: ["contact_name", "contact_phone"],
};

const differ = (fields, one, other) => fields.some(name => one[name] !== other[name]);

/** Words for each pin that has moved, where the customer gave none. */
const withAddresses = async (world, job, given) => {
	const wanted = { ...job, ...given };
	const addressOf = (field, pin, point) =>
		given[field] ||
		(differ(pin, job, wanted) && point ? labelOf(world, point) : undefined);
	const pickup = { ...pickupOf(wanted), heading: given.pickup_heading };
	return {
		...given,
		pickup_address: await addressOf(
			"pickup_address",
			["pickup_lat", "pickup_lng"],
			pickup,
		),
		drop_address: await addressOf("drop_address", PINS.drop, dropOffOf(wanted)),
	};
};

/** The job's details with the correction laid over them. A moved pin drops what described the old one. */
const correctedDetails = (world, job, given) => {
	const wanted = { ...job, plate: job.vehicle.plate, ...given };
	const isPickupMoved = differ(["pickup_lat", "pickup_lng"], job, wanted);
	return {
		...wanted,
		...(("contact_name" in given || "contact_phone" in given) &&
			tidyContact(world, wanted)),
		note: wanted.note || null,
		pickup_heading: isPickupMoved
			? (given.pickup_heading ?? null)
			: wanted.pickup_heading,
		pickup_address: given.pickup_address || job.pickup_address,
		drop_address: given.drop_address || job.drop_address,
	};
};

const assertAllowed = (job, wanted, changed) => {
	if (changed.includes("pickup") && !canMovePickup(job)) {
		const message =
			"The truck has arrived, so the pickup cannot move. Message the driver.";
		throw conflict("wrong_status", message, {
			field: "pickup_lat",
			job_status: job.status,
		});
	}
	const confirmed = job.confirmed_pickup ?? pickupOf(job);
	if (metresBetween(confirmed, pickupOf(wanted)) > PICKUP_LEEWAY_M) {
		const message = `The pickup can move ${PICKUP_LEEWAY_M} m at most. For anywhere further, cancel and ask again.`;
		throw new Refusal("pickup_too_far", message, { field: "pickup_lat" });
	}
	if (changed.includes("drop") && !isTow(job)) {
		const message =
			"This job is help on the spot. A tow is a new job, with its own price.";
		throw new Refusal("no_drop_off", message, { field: "drop_lat" });
	}
	if (isTow(job) && metresBetween(pickupOf(wanted), dropOffOf(wanted)) <= SAME_PLACE_M) {
		const message = "The drop-off must differ from the pickup.";
		throw new Refusal("invalid_input", message, { status: 400, field: "drop_lat" });
	}
};

const priceOnward = async (world, job, wanted) => {
	const request = followUpTo({ ...job, onward: pick(wanted, PINS.drop) });
	const tariff = await tariffs.of(world, request.service);
	return (await pricing.priceTrip(world, request, tariff)).price;
};

/** The changes that go with moved pins. It asks the roads, so it runs before the lock is taken. */
const replan = async (world, job, wanted) => {
	const isNewPickup = differ(PINS.pickup, job, wanted);
	const isNewDrop = differ(PINS.drop, job, wanted);
	if (!isNewPickup && !isNewDrop) return {};
	const trip = await pricing.planTrip(world, wanted);
	if (isNewDrop && trip.distance_km > job.covered_km) {
		const message = `That is ${formatKm(trip.distance_km)} from the pickup, and your price covers ${formatKm(job.covered_km)}.`;
		const onward_price =
			job.drop_closed_at && (await orIfRefused(priceOnward(world, job, wanted), null));
		throw new Refusal("drop_too_far", message, { field: "drop_lat", onward_price });
	}
	return {
		...trip,
		priced_km: job.priced_km ?? job.distance_km,
		confirmed_pickup: job.confirmed_pickup ?? pickupOf(job),
		...(isNewDrop && {
			drop_closed_at: null,
			onward: null,
			...(await hoursAtDropOff(world, { ...wanted, ...trip })),
		}),
	};
};

const assess = (world, job, given) => {
	if (!isActive(job)) throw jobRecords.wrongStatus(job);
	const wanted = correctedDetails(world, job, given);
	const present = { ...job, plate: job.vehicle.plate };
	const changed = Object.keys(PARTS).filter(part => differ(PARTS[part], present, wanted));
	assertAllowed(job, wanted, changed);
	return { wanted, changed };
};

const save = async (tx, job, { wanted, changed }, trip) => {
	const { plate, ...details } = pick(wanted, Object.values(PARTS).flat());
	const saved = jobRecords.change(tx, job, {
		...details,
		...trip,
		vehicle: { ...job.vehicle, plate },
		correction: { at: tx.clock.now(), changed },
	});
	if (changed.includes("plate")) await tx.db.Vehicle.patch(job.vehicle_id, { plate });
	// Each process learns where a truck is going from a change to its driver's row.
	if (job.driver_id) await driverRecords.change(tx, job.driver_id, {});
	else await offers.restate(tx, saved);
	return saved;
};

export const correct = async (world, customer, jobId, correction) => {
	const seen = await jobRecords.read(world, customer, jobId);
	const given = await withAddresses(world, seen, correction);
	const trip = await replan(world, seen, assess(world, seen, given).wanted);

	return jobRecords.withLock(world, customer, jobId, async (tx, job) => {
		const assessed = assess(tx, job, given);
		if (assessed.changed.length === 0) return jobRecords.view(tx, job, customer);
		if (differ([...PINS.pickup, ...PINS.drop], seen, job)) {
			throw conflict("job_changed", "The job has just been changed. Look at it again.");
		}
		return jobRecords.view(tx, await save(tx, job, assessed, trip), customer);
	});
};
