import path from "node:path";
import compression from "compression";
import express from "express";

/** Serves a built single-page app. A path with no file extension is one of its pages. */
export const serveWebApp = dir =>
	express
		.Router()
		.use(compression(), express.static(dir))
		.get("/{*page}", (request, response, next) => {
			if (path.extname(request.path)) next();
			else response.sendFile("index.html", { root: dir }, error => error && next());
		});
