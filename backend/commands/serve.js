import { readServeSettings } from "../config/settings.js";
import { loadProcessor } from "../gateways/cards/loadProcessor.js";
import { createSenders } from "../gateways/codes/index.js";
import { prepareRegion } from "../gateways/region/index.js";
import { createMetrics } from "../metrics.js";
import { regionOptions, runService } from "./runtime.js";

export const runServe = () => {
	const settings = readServeSettings(process.env);
	const { metricsPort, metricsHost, cardProcessor } = settings;
	return runService({
		settings,
		host: settings.host,
		prepareRoads: () =>
			prepareRegion({ ...regionOptions(settings), source: settings.region }),
		equip: async ({ db, log }) => ({
			senders: createSenders(settings),
			processor: cardProcessor ? await loadProcessor(cardProcessor, log) : null,
			metrics: metricsPort ? createMetrics({ db, log }) : null,
		}),
		onListening({ log, port, region, metrics }) {
			log.info({ port, region: region.name, data_dir: settings.dataDir }, "ready");
			return metrics?.serve({ port: metricsPort, host: metricsHost });
		},
	});
};
