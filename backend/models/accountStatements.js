import { Vehicle } from "./accounts.js";
import { columnsOf } from "./columns.js";

const SESSION_USER = `
	SELECT s.account_id AS id, s.id AS session_id, s.expires_at AS session_ends_at,
		p.role, p.name, p.phone
	FROM sessions s LEFT JOIN profiles p ON p.id = s.account_id WHERE s.id = $1`;

/** Every signed-in call runs this. */
export const findSessionUser = (db, sessionId) => db.readOne(SESSION_USER, [sessionId]);

const FIND_VEHICLE = `SELECT ${columnsOf(Vehicle)} FROM vehicles WHERE id = $1 AND owner_id = $2`;

/** Every quote runs this. */
export const findVehicle = (db, id, ownerId) => db.readOne(FIND_VEHICLE, [id, ownerId]);
