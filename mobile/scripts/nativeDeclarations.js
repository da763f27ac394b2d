// All that the app may declare to the stores. A library that adds to it fails the check.
export const IOS = {
	backgroundModes: ["location"],
	entitlements: ["com.apple.developer.usernotifications.time-sensitive"],
	texts: {
		NSCameraUsageDescription:
			"Tow Truck takes photos of the vehicle and of a driver's documents.",
		NSLocationWhenInUseUsageDescription:
			"Tow Truck uses your location to bring the nearest truck to you. A driver's location is shared while they are online.",
		NSMicrophoneUsageDescription:
			"Tow Truck plays a sound for a driver's offers, and never records.",
		NSMotionUsageDescription:
			"Tow Truck finds you by your location alone, and never reads motion data.",
		NSPhotoLibraryUsageDescription: "Tow Truck attaches the photos that you choose.",
	},
};

/** Each with what it is for. */
export const ANDROID_PERMISSIONS = {
	ACCESS_COARSE_LOCATION: "The pickup",
	ACCESS_FINE_LOCATION: "The pickup, and a driver's position",
	ACCESS_NETWORK_STATE: "Knowing that the phone is offline",
	ACCESS_WIFI_STATE: "The same",
	CAMERA: "Photos of vehicles and documents",
	FOREGROUND_SERVICE: "A driver's position behind another app",
	FOREGROUND_SERVICE_LOCATION: "The same",
	INTERNET: "The server",
	MODIFY_AUDIO_SETTINGS: "An offer's sound",
	POST_NOTIFICATIONS: "Offers, job updates and messages",
	READ_EXTERNAL_STORAGE: "The photo library, up to Android 12",
	RECEIVE_BOOT_COMPLETED: "The location task's jobs, which Android refuses without it",
	VIBRATE: "Offers, and feedback on Confirm",
	WRITE_EXTERNAL_STORAGE: "The photo library, up to Android 12",
};
