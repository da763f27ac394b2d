const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// The server's address is fixed in the bundle, and a released app may not use plain HTTP.
const refuseUnreachableServer = ({ dev, platform }) => {
	const url = process.env.EXPO_PUBLIC_SERVER_URL;
	if (dev || platform === "web" || /^https:\/\/[^\s/]/i.test(url)) return;
	throw new Error(
		`A release needs an https:// address in EXPO_PUBLIC_SERVER_URL, which is ${url || "not set"}.`,
	);
};

config.transformer.getTransformOptions = (entryFiles, options, ...others) => {
	refuseUnreachableServer(options);
	return getTransformOptions(entryFiles, options, ...others);
};

module.exports = config;
