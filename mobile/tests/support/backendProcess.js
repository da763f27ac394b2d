// Run by Node, not by Jest: the real backend, and the person at the other end of a job.
import { EVENTS } from "@towtruck/common";
import { SAMPLE_PLACES } from "../../../backend/demo/sampleRegion/index.js";
import { startService } from "../../../backend/tests/support/service.js";

const service = await startService({ isLive: true });
let other;
let job;

const COMMANDS = {
	describe: () => ({ origin: service.origin, places: SAMPLE_PLACES }),

	/** Each gives the contact of the person who will hold the phone. */
	async prepareCustomer() {
		await service.reset();
		other = await service.addDriver();
		return (await service.addCustomer()).contact;
	},
	async prepareDriver() {
		await service.reset();
		other = await service.addCustomer();
		return (await service.addDriver({ at: null })).contact;
	},

	async acceptOffer() {
		const offer = await other.hears(EVENTS.offer, { response: "pending" });
		job = { id: offer.job_id };
		await other.respond(offer, "accepted");
	},
	ping: position => other.ping(position),
	tap: (status, fields) => other.tap(job, status, fields),

	request: async request => (job = await other.request(request)),
	hearPing: fields => other.hears(EVENTS.driverPing, fields),

	readJob: () => service.operator.get(`/operator/jobs/${job.id}`),
};

process.on("message", async ({ name, values }) => {
	try {
		process.send({ result: await COMMANDS[name](...values) });
	} catch (error) {
		process.send({ error: error.stack });
	}
});
process.on("disconnect", () => service.close().finally(() => process.exit()));
process.send({});
