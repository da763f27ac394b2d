import { server } from "./fakeServer";
import { DRIVER, DRIVER_ACCOUNT } from "./records";
import { renderApp } from "./renderApp";

export const EARNINGS = { today: 12_000, today_jobs: 3, balance: -3000, currency: "EUR" };

/** Opens the app as the test driver, with a `job` and any changes to their account. */
export const renderDriver = ({ job, ...changes } = {}) => {
	let account = { ...DRIVER_ACCOUNT, ...changes };
	server.on("GET /driver/account", () => account);
	server.on("PUT /driver/online", ({ body: { online } }) => {
		account = { ...account, online, offline_reason: null, version: account.version + 1 };
		return account;
	});
	server.on("POST /driver/ping", {});
	server.on("GET /driver/earnings", EARNINGS);
	return renderApp({ profile: DRIVER, job });
};
