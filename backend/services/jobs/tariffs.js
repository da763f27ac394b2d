import { Refusal, SERVICES, SERVICE_NAMES } from "@towtruck/common";

export const createTariffs = ({ db, settings }, { audit }) => ({
	async list() {
		const tariffs = await db.Tariff.rows({});
		return SERVICE_NAMES.flatMap(name =>
			tariffs.filter(({ service }) => service === name),
		);
	},

	async require(service) {
		const tariff = await db.Tariff.row(service);
		if (tariff) return tariff;
		throw new Refusal(
			"service_unavailable",
			`${SERVICES[service].label} is not offered here yet.`,
			{ field: "service" },
		);
	},

	save: (operator, service, { reason, ...rates }) =>
		db.transaction(async () => {
			if (rates.currency !== settings.currency) {
				throw new Refusal(
					"wrong_currency",
					`Every tariff must be in ${settings.currency}.`,
					{
						field: "currency",
					},
				);
			}
			await db.Tariff.upsert({ service, ...rates });
			await audit.record(operator, "tariff", service, rates, reason);
			return { service, ...rates };
		}),
});
