import { once } from "node:events";
import { createServer } from "node:http";
import { ACTIVE_STATUSES, SECOND_MS } from "@towtruck/common";
import { Gauge, Histogram, Registry, collectDefaultMetrics } from "prom-client";
import { listen } from "./server.js";

/** Prometheus metrics. They get a port of their own, so that the public one never has them. */
export const createMetrics = ({ db, log }) => {
	const registry = new Registry();
	const registers = [registry];
	collectDefaultMetrics({ register: registry });

	const requests = new Histogram({
		name: "towtruck_request_seconds",
		help: "Time to answer an HTTP request",
		labelNames: ["method", "route", "status"],
		registers,
	});

	const countRows = (name, help, count) =>
		new Gauge({
			name,
			help,
			registers,
			async collect() {
				this.set(await count());
			},
		});
	const countWhere = (model, where) => () => model.count(where);
	countRows(
		"towtruck_active_jobs",
		"Jobs under way",
		countWhere(db.Job, { status: ACTIVE_STATUSES }),
	);
	countRows(
		"towtruck_searching_jobs",
		"Jobs with no driver yet",
		countWhere(db.Job, { status: "searching" }),
	);
	countRows(
		"towtruck_online_drivers",
		"Drivers online",
		countWhere(db.DriverAccount, { online: true }),
	);
	countRows(
		"towtruck_unanswered_payment_calls",
		"Calls that the card processor has not answered",
		countWhere(db.PaymentCall, { is_approved: null }),
	);

	const answer = async (_request, response) => {
		try {
			const text = await registry.metrics();
			response.writeHead(200, { "Content-Type": registry.contentType }).end(text);
		} catch (err) {
			log.error({ err }, "collecting metrics failed");
			response.writeHead(503).end();
		}
	};

	return {
		observeRequest: (labels, ms) => requests.observe(labels, ms / SECOND_MS),

		/** Gives a function that stops serving. */
		async serve(address) {
			const server = createServer(answer);
			await listen(server, address, "METRICS_PORT");
			return () => once(server.close(), "close");
		},
	};
};
