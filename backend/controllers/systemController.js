import * as clientConfig from "../services/clientConfig.js";
import * as health from "../services/operations/health.js";

export const handleHealth = async ({ world, response }) => {
	const status = await health.check(world);
	response.status(status === "ok" ? 200 : 503).json({ status });
};

export const handleReadConfig = ({ world }) => clientConfig.read(world);
