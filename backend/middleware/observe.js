/** Logs and times each request by its route, which unlike its URL holds nothing personal. */
export const observeRequests =
	({ log, metrics }) =>
	(request, response, next) => {
		const start = performance.now();
		response.once("finish", () => {
			const labels = {
				method: request.method,
				route: request.route?.path ?? "other",
				status: response.statusCode,
			};
			const ms = performance.now() - start;
			metrics?.observeRequest(labels, ms);
			log.info({ ...labels, ms: Math.round(ms) }, "request");
		});
		next();
	};
