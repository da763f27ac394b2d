const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

const withoutPush = config =>
	withEntitlementsPlist(config, mod => {
		delete mod.modResults["aps-environment"];
		return mod;
	});

const withoutFetch = config =>
	withInfoPlist(config, mod => {
		const modes = mod.modResults.UIBackgroundModes;
		mod.modResults.UIBackgroundModes = modes.filter(mode => mode !== "fetch");
		return mod;
	});

/**
 * expo-notifications declares remote push and expo-task-manager background fetch, with no way
 * to opt out. Plugins take effect last to first, so this one must be listed first.
 */
module.exports = config => withoutFetch(withoutPush(config));
