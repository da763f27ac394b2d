// Generates the iOS and Android projects, with and without Firebase, and holds what they declare
// against nativeDeclarations.js. It needs no platform SDK, and compiles nothing.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import plist from "@expo/plist";
import configPlugins from "expo/config-plugins.js";
import { OFFLINE, PROJECT, makeScratch, resolve } from "./expoExport.js";
import { ANDROID_PERMISSIONS, IOS } from "./nativeDeclarations.js";

const APP_ID = "org.example.check";
const SETTINGS = { APP_ID, APP_NAME: "Tow Truck", BUILD_NUMBER: "42" };

const SOURCES = [
	"package.json",
	"app.config.js",
	"buildSettings.js",
	"firebaseFiles.cjs",
	"react-native.config.js",
	"plugins",
	"assets",
];

const FIREBASE_FILES = {
	"google-services.json": JSON.stringify({ client: [] }),
	"GoogleService-Info.plist": plist.default.build({ BUNDLE_ID: APP_ID }),
};

const { readAndroidManifestAsync, getMainApplicationMetaDataValue } =
	configPlugins.AndroidConfig.Manifest;

const openProject = (folder, env) => {
	const run = (tool, ...options) =>
		execFileSync(process.execPath, [resolve(`expo/bin/${tool}`), ...options], {
			cwd: folder,
			encoding: "utf8",
			stdio: "pipe",
			env: { ...process.env, ...OFFLINE, ...SETTINGS, ...env },
		});
	const at = file => path.join(folder, file);
	return { run, at, read: file => readFileSync(at(file), "utf8") };
};

const checkIos = ({ at, read }, { hasFirebase }) => {
	const readPlist = file => plist.default.parse(read(`ios/TowTruck/${file}`));
	const info = readPlist("Info.plist");
	const texts = Object.entries(info).filter(([key]) => key.endsWith("UsageDescription"));
	assert.deepEqual(Object.fromEntries(texts), IOS.texts);
	assert.deepEqual(info.UIBackgroundModes, IOS.backgroundModes);
	assert.deepEqual(Object.keys(readPlist("TowTruck.entitlements")), IOS.entitlements);
	assert.equal(info.CFBundleVersion, SETTINGS.BUILD_NUMBER);
	assert.ok(info.UIApplicationSceneManifest, "iOS has no scene manifest.");
	assert.ok(existsSync(at("ios/TowTruck/offer.wav")), "iOS lacks the offer's sound.");

	const delegate = read("ios/TowTruck/AppDelegate.swift");
	assert.match(delegate, /ExpoReactNativeFactoryProvider/);
	assert.equal(delegate.includes("FirebaseApp.configure()"), hasFirebase);
	assert.equal(delegate.includes("GMSServices.provideAPIKey"), hasFirebase);
};

/** The folders of the libraries that Gradle would link. */
const linkedLibraries = ({ run }) => {
	const ask = command =>
		JSON.parse(run("autolinking", command, "-p", "android", "--json"));
	return [
		...ask("resolve").modules.flatMap(({ projects }) => projects),
		...Object.values(ask("react-native-config").dependencies).map(
			({ platforms }) => platforms.android,
		),
	].map(({ sourceDir }) => sourceDir);
};

/** As Gradle merges them: all that any manifest asks for, less those that the app removes. */
const mergedPermissions = manifests => {
	const entries = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
	const nameOf = ({ $ }) => $["android:name"].replace("android.permission.", "");
	const removed = entries.filter(({ $ }) => $["tools:node"] === "remove").map(nameOf);
	return [...new Set(entries.map(nameOf))].filter(name => !removed.includes(name));
};

const checkAndroid = async (project, { hasFirebase }) => {
	const libraries = linkedLibraries(project);
	const manifests = await Promise.all(
		[project.at("android/app"), ...libraries]
			.map(folder => path.join(folder, "src/main/AndroidManifest.xml"))
			.filter(existsSync)
			.map(readAndroidManifestAsync),
	);
	assert.deepEqual(
		mergedPermissions(manifests).sort(),
		Object.keys(ANDROID_PERMISSIONS).sort(),
	);
	assert.equal(
		libraries.some(folder => folder.includes("react-native-firebase")),
		hasFirebase,
	);

	const [app] = manifests;
	const key = getMainApplicationMetaDataValue(app, "com.google.android.geo.API_KEY");
	assert.equal(Boolean(key), hasFirebase);
	assert.equal(app.manifest.application[0].$["android:allowBackup"], "false");
	assert.match(project.read("android/app/build.gradle"), /versionCode 42\b/);
	assert.ok(existsSync(project.at("android/app/src/main/res/raw/offer.wav")));
};

// The build with Firebase also has a Maps key, as a company's would.
for (const hasFirebase of [false, true]) {
	const folder = makeScratch();
	try {
		for (const name of SOURCES) {
			cpSync(path.join(PROJECT, name), path.join(folder, name), { recursive: true });
		}
		for (const [name, text] of hasFirebase ? Object.entries(FIREBASE_FILES) : []) {
			writeFileSync(path.join(folder, name), text);
		}
		const project = openProject(folder, { GOOGLE_MAPS_KEY: hasFirebase ? "a-key" : "" });
		project.run(
			"cli",
			"prebuild",
			"--no-install",
			"--template",
			resolve("expo/template.tgz"),
		);
		checkIos(project, { hasFirebase });
		await checkAndroid(project, { hasFirebase });
		console.log(
			`Both native projects are as listed ${hasFirebase ? "with" : "without"} Firebase.`,
		);
	} finally {
		rmSync(folder, { recursive: true, force: true });
	}
}

// This is the command with which Gradle and Xcode bundle a release.
assert.throws(
	() =>
		openProject(PROJECT, { EXPO_PUBLIC_SERVER_URL: "http://tow.example.org" }).run(
			"cli",
			...["export:embed", "--platform", "android", "--dev", "false"],
			...["--bundle-output", path.join(PROJECT, ".expo/refused.bundle")],
		),
	/A release needs an https:/,
);
console.log("A release refuses a server without HTTPS.");
