import { askForAccess, readAccess } from "../services/locationAccess.web";

const CODES = { PERMISSION_DENIED: 1, TIMEOUT: 3 };

/** A browser whose time limit races its refusal, and that says "prompt" even afterwards. */
const browserThatRefusesAfter = ms => ({
	permissions: { query: async () => ({ state: "prompt" }) },
	geolocation: {
		getCurrentPosition: (_succeed, fail, { timeout }) =>
			fail({ ...CODES, code: timeout < ms ? CODES.TIMEOUT : CODES.PERMISSION_DENIED }),
	},
});

test.each([
	["a refusal that takes a moment", 100, "denied"],
	["a slow position with no refusal", Infinity, "granted"],
])("in a browser, %s is remembered", async (_name, ms, state) => {
	globalThis.navigator = browserThatRefusesAfter(ms);
	await askForAccess();
	expect(await readAccess()).toMatchObject({ state });
});
