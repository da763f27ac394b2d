export const handleHealth = ({ services, response }) =>
	services.upkeep.checkDatabase().then(
		() => ({ status: "ok" }),
		() => response.status(503).json({ status: "no database" }),
	);

export const handleReadConfig = ({ services }) => services.clientConfig.read();
