import { conflict, Refusal, notFound } from "@towtruck/common";
import { findVehicle } from "../../models/accountStatements.js";
import { pick, wholeList } from "../support/pick.js";
import { inTransaction } from "../support/transaction.js";

const MAX_VEHICLES = 500;

export const VEHICLE_DETAILS = [
	"make",
	"model",
	"year",
	"plate",
	"type",
	"drivable",
	"needs_flatbed",
];

const vehicleView = vehicle => pick(vehicle, ["id", "owner_id", ...VEHICLE_DETAILS]);

const BY_LAST_USE = `
	SELECT v.* FROM vehicles v
	LEFT JOIN (
		SELECT vehicle_id, max(confirmed_at) AS used_at FROM jobs
		WHERE customer_id = $1 GROUP BY vehicle_id
	) used ON used.vehicle_id = v.id
	WHERE v.owner_id = $1
	ORDER BY greatest(used.used_at, v.created_at) DESC, used.used_at DESC NULLS LAST, v.seq DESC`;

/** Most recently used or added first, so that a request can start with the first. */
export const list = async ({ db }, owner) =>
	wholeList((await db.query(BY_LAST_USE, [owner.id])).map(vehicleView));

export const own = async ({ db }, owner, id) => {
	const vehicle = await findVehicle(db, id, owner.id);
	if (vehicle) return vehicle;
	throw new Refusal("not_found", "That vehicle was not found.", {
		status: 404,
		field: "vehicle_id",
	});
};

/** Sending an `id` again changes that vehicle, so a lost reply never stores two. */
export const add = (world, owner, { id, ...details }) =>
	inTransaction(world, async tx => {
		const { db, clock } = tx;
		await db.Profile.lock(owner.id);
		const earlier = id && (await db.Vehicle.row(id));
		if (earlier?.owner_id === owner.id) return change(tx, owner, id, details);
		if (earlier)
			throw conflict("id_taken", "Choose another vehicle id.", { field: "id" });
		if ((await db.Vehicle.count({ owner_id: owner.id })) >= MAX_VEHICLES) {
			throw new Refusal("too_many_vehicles", `You can save ${MAX_VEHICLES} vehicles.`);
		}
		const vehicle = { ...details, id, owner_id: owner.id, created_at: clock.now() };
		return vehicleView(await db.Vehicle.insert(vehicle));
	});

export const change = async ({ db }, owner, id, details) => {
	const vehicle = await db.Vehicle.patch({ id, owner_id: owner.id }, details);
	if (!vehicle) throw notFound("vehicle");
	return vehicleView(vehicle);
};

export const remove = async ({ db }, owner, id) => {
	if (!(await db.Vehicle.remove({ id, owner_id: owner.id }))) throw notFound("vehicle");
};
