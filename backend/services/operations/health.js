import * as dispatch from "../matching/dispatch.js";
import { waitAtMost } from "../support/time.js";

const ANSWER_WITHIN_MS = 1500;

/** "ok", or what is not working. */
export const check = async world => {
	const asked = world.db.query("SELECT 1").catch(() => null);
	if (!(await waitAtMost(ANSWER_WITHIN_MS, asked))) return "no database";
	return dispatch.isWorking(world) ? "ok" : "not matching";
};
