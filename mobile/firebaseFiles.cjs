const { existsSync } = require("node:fs");
const path = require("node:path");

const FILES = { ios: "./GoogleService-Info.plist", android: "./google-services.json" };

/** Both files, or null. Firebase's native code stops a build that lacks its file. */
module.exports = Object.values(FILES).every(file =>
	existsSync(path.join(__dirname, file)),
)
	? FILES
	: null;
