// Finds jobs, and gathers all that is known about one.
import { ACTIVE_STATUSES, ENDED_STATUSES } from "@towtruck/common";
import { Op } from "sequelize";
import * as jobRecords from "../jobs/jobRecords.js";
import { mapPage, pick } from "../support/pick.js";
import * as claims from "./claims.js";
import { findPeople, nameRows } from "./names.js";
import { refundView } from "./paymentDesk.js";
import { searchPage } from "./search.js";

const OFFER_FIELDS = [
	"id",
	"driver_id",
	"response",
	"is_withdrawn",
	"is_next",
	"is_by_operator",
	"eta_s",
	"pickup_distance_km",
	"polyline",
	"sent_at",
];
const PAYMENT_FIELDS = [
	"id",
	"status",
	"amount",
	"captured",
	"refunded",
	"card",
	"provider_ref",
	"created_at",
];
const SEARCHED = { text: "search_text", people: ["customer_id", "driver_id"] };
const OLDEST_FIRST = { order: ["seq"] };

export const search = async (world, operator, query) => {
	const page = await searchPage(world.db.Job, SEARCHED, {
		// Each half has an index of its own.
		status: { [Op.or]: [{ [Op.in]: ACTIVE_STATUSES }, { [Op.in]: ENDED_STATUSES }] },
		...query,
	});
	return mapPage(page, job => jobRecords.view(world, job, operator));
};

export const read = async (world, operator, jobId) => {
	const { db } = world;
	const job = await jobRecords.read(world, operator, jobId);
	const ofJob = { job_id: jobId };
	const [offers, payments, messages, disputes, debts, refunds, rating] =
		await Promise.all([
			...[db.Offer, db.Payment, db.Message, db.Dispute, db.Debt, db.Refund].map(model =>
				model.rows(ofJob, OLDEST_FIRST),
			),
			db.Rating.row(jobId),
		]);
	const weighed = [...offers, ...job.timeline].flatMap(
		({ considered = [] }) => considered,
	);
	const personOf = await findPeople(db, [
		job.customer_id,
		...weighed.map(({ id }) => id),
		...offers.map(offer => offer.driver_id),
	]);
	const named = considered =>
		considered?.map(truck => ({ ...truck, person: personOf(truck.id) }));

	return {
		...jobRecords.view(world, job, operator),
		// An operator needs the number that reaches them now.
		customer: job.customer && {
			...job.customer,
			phone: personOf(job.customer_id)?.phone,
		},
		timeline: job.timeline.map(({ tap_id, considered, ...entry }) => ({
			...entry,
			considered: named(considered),
		})),
		offers: offers.map(offer => ({
			...pick(offer, OFFER_FIELDS),
			person: personOf(offer.driver_id),
			considered: named(offer.considered),
		})),
		payments: payments.map(payment => pick(payment, PAYMENT_FIELDS)),
		refunds: refunds.map(refundView),
		messages: await nameRows(db, messages, "sender_id"),
		disputes: await claims.describeDisputes(world, disputes),
		debts: await nameRows(db, debts, "customer_id"),
		rating: rating && pick(rating, ["stars", "comment"]),
	};
};
