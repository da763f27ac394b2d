const UNCOMPILED = [
	"react-native",
	"@react-native",
	"expo",
	"@expo",
	"@react-navigation",
	"standard-navigation",
	"@shopify/flash-list",
	"@gorhom",
];

const projectFor = platform => ({
	displayName: platform,
	preset: `jest-expo/${platform}`,
	testMatch: ["<rootDir>/tests/**/*.test.js"],
	resolver: "react-native-worklets/jest/resolver",
	setupFiles: [
		"react-native-gesture-handler/jestSetup",
		"<rootDir>/tests/support/mocks.js",
	],
	setupFilesAfterEnv: ["<rootDir>/tests/support/setup.js"],
	transformIgnorePatterns: [
		`/node_modules/(?!(${UNCOMPILED.join("|")}))`,
		"/node_modules/react-native-reanimated/plugin/",
		"/node_modules/@react-native/babel-preset/",
	],
});

export default {
	projects: ["ios", "android"].map(projectFor),
	testTimeout: 60_000,
	// A worker grows with each file, until it cannot exit in the half second that Jest allows.
	workerIdleMemoryLimit: "1GB",
};
