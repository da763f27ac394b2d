// The wait that quotes promised, against the wait that customers had.
import { DAY_MS } from "@towtruck/common";
import { timeZoneAt } from "../geo/timeZones.js";
import { wholeList } from "../support/pick.js";
import { after } from "../support/time.js";

const WEEKS = 12;

const BY_WEEK = `
	WITH arrivals AS (
		SELECT date_trunc('week', confirmed_at AT TIME ZONE $1) AS week, promised_s, promised_latest_s,
			extract(epoch FROM (
				jsonb_path_query_first(timeline, '$[*] ? (@.status == "arrived").at') #>> '{}'
			)::timestamptz - confirmed_at)::float8 AS waited_s
		FROM jobs WHERE promised_s IS NOT NULL
			AND confirmed_at >= date_trunc('week', $2::timestamptz AT TIME ZONE $1) AT TIME ZONE $1
	)
	SELECT to_char(week, 'YYYY-MM-DD') AS week, count(*)::int AS jobs,
		percentile_cont(0.5) WITHIN GROUP (ORDER BY promised_s)::int AS promised_s,
		percentile_cont(0.5) WITHIN GROUP (ORDER BY waited_s)::int AS waited_s,
		count(*) FILTER (WHERE waited_s <= promised_latest_s)::int AS jobs_on_time
	FROM arrivals WHERE waited_s IS NOT NULL GROUP BY arrivals.week ORDER BY arrivals.week DESC`;

/** Newest first. Each `week` is its Monday, and its times are medians. */
export const listWeeks = async ({ db, clock, region }) => {
	const since = after(clock.now(), -(WEEKS - 1) * 7 * DAY_MS);
	return wholeList(await db.query(BY_WEEK, [timeZoneAt(region.places.start), since]));
};
