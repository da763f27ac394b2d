import { Refusal } from "@towtruck/common";
import { readSettings } from "../config/settings.js";
import { loadProcessor } from "../gateways/cards/loadProcessor.js";
import { createCodeSenders } from "../gateways/codes/index.js";
import { prepareRegion } from "../gateways/region/index.js";
import { createMetrics } from "../metrics.js";
import { regionOptions, runService } from "./runtime.js";

const checkSenders = ({ smtpUrl, mailFrom, smsUrl, smsBody = "" }) => {
	const faults = [
		!smtpUrl && !smsUrl && "Set SMTP_URL or SMS_URL, or nobody could get a sign-in code.",
		smtpUrl && !mailFrom && "MAIL_FROM must be set to the address that sends the codes.",
		smsUrl &&
			!["{to}", "{text}"].every(part => (smsUrl + smsBody).includes(part)) &&
			"SMS_URL or SMS_BODY must hold {to} and {text}.",
	].filter(Boolean);
	if (faults.length > 0) throw new Refusal("bad_settings", faults.join("\n"));
};

export const runServe = () => {
	const settings = readSettings("serve", process.env);
	checkSenders(settings);
	const { metricsPort, metricsHost, cardProcessor } = settings;
	return runService({
		settings,
		host: settings.host,
		prepareRoads: () =>
			prepareRegion({ ...regionOptions(settings), source: settings.region }),
		equip: async ({ db, log }) => ({
			codeSenders: createCodeSenders(settings, log),
			processor: cardProcessor ? await loadProcessor(cardProcessor, log) : null,
			metrics: metricsPort ? createMetrics({ db, log }) : null,
		}),
		onListening({ log, port, region, metrics }) {
			log.info({ port, region: region.name, data_dir: settings.dataDir }, "ready");
			return metrics?.serve({ port: metricsPort, host: metricsHost });
		},
	});
};
