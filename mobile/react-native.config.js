import firebaseFiles from "./firebaseFiles.cjs";

const UNLINKED = { platforms: { ios: null, android: null } };

export default {
	dependencies: firebaseFiles
		? {}
		: {
				"@react-native-firebase/app": UNLINKED,
				"@react-native-firebase/crashlytics": UNLINKED,
			},
};
