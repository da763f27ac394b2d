export const handleHealth = () => ({ status: "ok" });

export const handleReadConfig = ({ services }) => services.clientConfig.read();
