import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { SERVICE_NAMES, hasDriver, isActive, nextStepFor } from "@towtruck/common";
import { OPERATOR_CONTACT } from "../../demo/cast.js";
import { SAMPLE_PLACES } from "../../demo/sampleRegion/index.js";
import {
	TARIFF,
	createApplicant,
	createCustomer,
	createPerson,
} from "../support/people.js";

const RETRY_MS = 20;

/** Customers, and as many approved drivers, spread over the `origins`. */
export const enrolPeople = async (origins, count) => {
	const operator = createPerson(origins[0], OPERATOR_CONTACT);
	for (const service of SERVICE_NAMES)
		await operator.put(`/operator/tariffs/${service}`, TARIFF);
	const people = { customers: [], drivers: [] };
	for (let index = 0; index < count; index += 1) {
		const driver = await createApplicant(origins.at(-1 - (index % origins.length)));
		await operator.put(`/operator/drivers/${driver.id}/verification`, {
			verification: "approved",
		});
		people.drivers.push(driver);
		people.customers.push(await createCustomer(origins[index % origins.length]));
	}
	return people;
};

/**
 * Card jobs back to back, by people who retry as the app does. `finish()` lets the open jobs
 * end, and gives what the server acknowledged.
 */
export const startLoad = ({ customers, drivers }) => {
	const acknowledged = { confirms: [], taps: [], messages: [] };
	let areCustomersDone = false;
	let isClosing = false;

	const persist = async call => {
		for (;;) {
			try {
				return await call();
			} catch (error) {
				if (error.status < 500 && error.code !== "card_unconfirmed") throw error;
				await sleep(RETRY_MS);
			}
		}
	};

	const playCustomer = async customer => {
		while (!isClosing) {
			const request_id = randomUUID();
			const quote = await persist(() => customer.quote({ request_id }));
			let job = await persist(() => customer.confirm(quote, "card"));
			acknowledged.confirms.push(job.id);
			while (isActive(job)) {
				await sleep(RETRY_MS);
				job = await persist(() => customer.get(`/jobs/${quote.id}`));
			}
		}
	};

	const acceptAnyOffer = async driver => {
		const [offer] = (await persist(() => driver.get("/driver/offers"))).items;
		if (!offer) return;
		const accept = () =>
			driver.post(`/driver/offers/${offer.id}/response`, { response: "accepted" });
		await persist(accept).catch(error => {
			if (error.code !== "offer_expired") throw error;
		});
	};

	const work = async (driver, assigned) => {
		const message = { id: randomUUID(), body: "On my way" };
		await persist(() => driver.post(`/jobs/${assigned.id}/messages`, message));
		acknowledged.messages.push(message.id);
		for (let job = assigned; hasDriver(job);) {
			const [{ status }, tap_id] = [nextStepFor(job), randomUUID()];
			job = await persist(() => driver.tap(assigned, status, { tap_id }));
			acknowledged.taps.push(tap_id);
			if (job.status === "in_progress") await acceptAnyOffer(driver);
		}
	};

	const playDriver = async driver => {
		while (!areCustomersDone) {
			await persist(() => driver.goOnline(SAMPLE_PLACES.threeKmAway));
			await acceptAnyOffer(driver);
			const [job] = (await persist(() => driver.get("/jobs?status=active"))).items;
			await (job ? work(driver, job) : sleep(RETRY_MS));
		}
	};

	const playing = Promise.all([
		Promise.all(customers.map(playCustomer)).finally(() => (areCustomersDone = true)),
		...drivers.map(playDriver),
	]);
	// A failure is reported by finish().
	playing.catch(() => {});

	return {
		/** Resolves once `count` more taps have been acknowledged. */
		async progress(count) {
			const goal = acknowledged.taps.length + count;
			while (acknowledged.taps.length < goal) await Promise.race([sleep(1), playing]);
		},

		async finish() {
			isClosing = true;
			await playing;
			return acknowledged;
		},
	};
};
