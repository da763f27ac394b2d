import { readFile } from "node:fs/promises";
import path from "node:path";
import compression from "compression";
import express from "express";

const ENDINGS = { br: ".br", gzip: ".gz" };

// Both bundlers put a hash of its content into the name of each file in these folders.
const isLasting = request => /^\/(_expo|assets)\//.test(request.path);

/** Sends the copy that the build compressed, if there is one that the browser takes. */
const sendCompressed = dir => (request, response, next) => {
	const type = path.extname(request.path);
	const encoding = Object.keys(ENDINGS).find(name => request.acceptsEncodings(name));
	if (!type || !encoding) return next();
	const options = {
		root: dir,
		headers: { "Content-Encoding": encoding },
		...(isLasting(request) && { maxAge: "1y", immutable: true }),
	};
	response.vary("Accept-Encoding").type(type);
	return response.sendFile(request.path + ENDINGS[encoding], options, error => {
		if (!error || response.headersSent) return;
		response.removeHeader("Content-Type");
		response.removeHeader("Content-Encoding");
		next();
	});
};

/**
 * Serves a built single-page app. A path with no file extension is one of its pages, whose HTML
 * goes through `fillIn`.
 */
export const serveWebApp = (dir, fillIn = html => html) =>
	express
		.Router()
		.get("/{*file}", sendCompressed(dir))
		.use(compression(), express.static(dir, { index: false }))
		.get("/{*page}", async (request, response, next) => {
			const isPage = !path.extname(request.path);
			const html =
				isPage &&
				(await readFile(path.join(dir, "index.html"), "utf8").catch(() => null));
			if (!html) return next();
			return response.set("Cache-Control", "no-cache").send(await fillIn(html));
		});
