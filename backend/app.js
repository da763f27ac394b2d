import express from "express";
import helmet from "helmet";
import { refuseUnknownRoute, replyWithError } from "./middleware/errors.js";
import { observeRequests } from "./middleware/observe.js";
import { serveWebApp } from "./middleware/webApps.js";
import { createRouter } from "./routes/index.js";
import * as firstWords from "./services/company/firstWords.js";

const securityHeaders = helmet({
	contentSecurityPolicy: {
		directives: {
			// Photos need the token, so the web apps fetch them and show them as blobs.
			imgSrc: ["'self'", "data:", "blob:"],
			connectSrc: ["'self'", "data:", "blob:"],
			workerSrc: ["'self'", "blob:"],
			// It would break the demo, which is plain HTTP on a LAN.
			upgradeInsecureRequests: null,
		},
	},
});

export const createApp = world => {
	const { settings, clock, log, processor, metrics } = world;
	const app = express()
		.disable("etag")
		.set("trust proxy", settings.trustProxy ?? false);
	app.use(observeRequests({ log, metrics }));
	app.use(securityHeaders, (_request, response, next) => {
		response.set("X-Server-Time", clock.now().toISOString());
		next();
	});
	app.use(createRouter(world));
	if (processor?.pages) app.use(processor.pages);
	app.use(
		"/app",
		serveWebApp(settings.appDir, html => firstWords.addTo(world, html)),
	);
	app.use("/console", serveWebApp(settings.consoleDir));
	app.get("/", (_request, response) => response.redirect("/app/"));
	return app.use(refuseUnknownRoute, replyWithError(log));
};
