import { HOUR_MS } from "@towtruck/common";
import { afterEach, expect } from "vitest";
import * as holds from "../../services/payments/holds.js";
import { submitTestCard, withFaults } from "../support/cards.js";
import { findUnsettledMoney } from "../support/invariants.js";
import { useService } from "../support/service.js";

/**
 * A service, made by `use`, whose processor has the `faults` that a test sets. Its money must
 * add up after each test.
 */
export const useTill = (use = useService) => {
	const till = { faults: {} };
	const service = use({
		equip: ({ processor }) => ({
			processor: withFaults(processor, kind => till.faults[kind]),
		}),
	});

	afterEach(async () => {
		till.faults = {};
		await service.advance(HOUR_MS);
		await holds.releaseUnclaimed(service.world);
		await service.settle();
		expect(await findUnsettledMoney(service.db)).toEqual([]);
	});

	/** Gives the card, which is then the customer's newest. */
	const addCard = async (customer, behaviour) => {
		const { url } = await customer.post("/cards/setup");
		await submitTestCard(service.origin + url, behaviour);
		return (await customer.get("/cards")).items[0];
	};

	return Object.assign(till, {
		service,
		addCard,

		async addCustomerWhoseCard(behaviour) {
			const customer = await service.addCustomer();
			await addCard(customer, behaviour);
			return customer;
		},

		async doJob(customer, driver, request, completion) {
			const job = await customer.request(request);
			await driver.accept(job);
			await driver.finish(job, completion);
			await service.settle();
			return customer.get(`/jobs/${job.id}`);
		},

		balanceOf: async driver => (await driver.get("/driver/earnings")).balance,

		paymentsOf: job => service.db.Payment.rows({ job_id: job.id }, { order: ["seq"] }),

		/** What the processor has on a card: all that is `held`, `captured` and `refunded`. */
		onCard: card =>
			service.db.queryOne(
				`SELECT coalesce(sum(held + asked), 0) AS held, coalesce(sum(captured), 0) AS captured,
					coalesce(sum(refunded), 0) AS refunded
				FROM sandbox.charges WHERE card_id = $1`,
				[card.id],
			),
	});
};
