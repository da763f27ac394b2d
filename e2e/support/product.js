import { seedDemo } from "../../backend/demo/seed.js";
import { useService } from "../../backend/tests/support/service.js";
import { beforeAll } from "vitest";

/**
 * The demo without its simulated trucks, serving the built app and console. Its clock runs,
 * starts at midday whatever the browser's says, and can be moved with `advance`.
 */
export const useProduct = (options = {}) => {
	const { APP_DIR, CONSOLE_DIR } = process.env;
	const env = { APP_DIR, CONSOLE_DIR, ...options.env };
	const product = useService({ ...options, env, isLive: true });
	beforeAll(() => seedDemo(product.world));
	return product;
};
