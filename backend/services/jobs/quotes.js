import {
	ACTIVE_STATUSES,
	DAY_MS,
	QUOTE_LIFE_MS,
	answersFor,
	conflict,
	dropOffOf,
	pickupOf,
} from "@towtruck/common";
import { violates } from "../../gateways/database/index.js";
import { VEHICLE_DETAILS } from "../accounts/vehicles.js";
import { pick, wholeList } from "../support/pick.js";
import { after } from "../support/time.js";

export const jobActive = () =>
	conflict("job_active", "You already have a job under way. Finish or cancel it first.");

export const createQuotes = (
	{ db, clock, region: { places } },
	{ jobRecords, tariffs, pricing, vehicles, photos, fleet, candidates, debts },
) => {
	const findRepeat = (customer, { request_id }) =>
		request_id && db.Job.row({ customer_id: customer.id, request_id });

	const addressesOf = request => ({
		pickup_address: request.pickup_address || places.describe(pickupOf(request)),
		drop_address:
			dropOffOf(request) && (request.drop_address || places.describe(dropOffOf(request))),
	});

	const prepare = async (customer, request) => {
		const [vehicle, tariff, owed, activeJob] = await Promise.all([
			vehicles.own(customer, request.vehicle_id),
			tariffs.require(request.service),
			debts.listOpen(customer.id),
			db.Job.row({ customer_id: customer.id, status: ACTIVE_STATUSES }),
			photos.assertOwned(customer, request.photo_urls, "photo_urls"),
			// Ranking needs this too, and here it shares the round trip.
			fleet.refresh(),
		]);
		if (activeJob) throw jobActive();

		const job = {
			...request,
			...answersFor(request, vehicle),
			customer_id: customer.id,
			customer: pick(customer, ["name", "phone"]),
			vehicle: pick(vehicle, VEHICLE_DETAILS),
			note: request.note || null,
			debt_ids: owed.map(debt => debt.id),
			amount_owed: debts.totalOf(owed),
		};
		const [terms, [eta_s]] = await Promise.all([
			pricing.price(request, tariff),
			candidates.etasFor([job]),
		]);
		return { ...job, ...terms, ...addressesOf(request), eta_s };
	};

	const store = async (customer, request) => {
		const job = await prepare(customer, request);
		const now = clock.now();
		try {
			return await db.Job.insert({
				...job,
				status: "quoted",
				timeline: [{ status: "quoted", at: now, by: "customer" }],
				created_at: now,
				expires_at: after(now, QUOTE_LIFE_MS),
			});
		} catch (error) {
			if (violates(error, "one_quote_per_request")) return findRepeat(customer, request);
			throw error;
		}
	};

	return {
		async create(customer, request) {
			const job =
				(await findRepeat(customer, request)) || (await store(customer, request));
			return jobRecords.view(job, customer);
		},

		/** What Home's tiles show: each service's lowest price, and its nearest truck. */
		async listServices(customer, { lat, lng, vehicle_id }) {
			const isPlaced = lat != null && lng != null && places.covers({ lat, lng });
			const vehicle = vehicle_id && (await vehicles.own(customer, vehicle_id));
			const [offered] = await Promise.all([tariffs.list(), fleet.refresh()]);
			const jobs = offered.map(({ service }) => ({
				service,
				pickup_lat: lat,
				pickup_lng: lng,
				vehicle,
			}));
			const etas = isPlaced ? await candidates.etasFor(jobs) : [];
			const items = offered.map((tariff, index) => ({
				service: tariff.service,
				from_price: pricing.lowestPrice(tariff, isPlaced ? { lat, lng } : places.start),
				currency: tariff.currency,
				eta_s: etas[index] ?? null,
			}));
			return wholeList(items);
		},

		/** A quote whose card is still being settled stays until that is done. */
		purgeUnconfirmed: () =>
			db.query(
				`DELETE FROM jobs j WHERE status = 'quoted' AND created_at <= $1 AND NOT EXISTS (
					SELECT FROM payments WHERE job_id = j.id AND status IN ('pending', 'authorised')
				)`,
				[after(clock.now(), -DAY_MS)],
			),
	};
};
