import { TurboModuleRegistry } from "react-native";

// Importing Crashlytics throws in a build that has no Firebase files, and in Expo Go.
const withCrashlytics = async action => {
	if (!TurboModuleRegistry.get("NativeRNFBTurboCrashlytics")) return;
	try {
		const sdk = require("@react-native-firebase/crashlytics");
		await action(sdk, sdk.getCrashlytics());
	} catch {
		// A report that cannot be made is dropped.
	}
};

/** Also starts Crashlytics, which then catches unhandled errors by itself. */
export const identifyForCrashes = profileId =>
	withCrashlytics((sdk, crashlytics) => sdk.setUserId(crashlytics, profileId ?? ""));

export const reportCrash = error =>
	withCrashlytics((sdk, crashlytics) => sdk.recordError(crashlytics, error));
