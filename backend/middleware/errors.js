import { Refusal } from "@towtruck/common";

const FAULT = {
	code: "server_error",
	message: "Something went wrong on our side. Try again.",
};

const DISK_FULL_SQLSTATE = "53100";
const DISK_FULL = {
	code: "storage_full",
	message: "The server has no room to save that just now. Try again later.",
};

/** Express and its body parser mark the client's mistakes with a 4xx status. */
const refusalFrom = error => {
	if (error instanceof Refusal) return error;
	if (error.status === 413) {
		return new Refusal("too_large", "The request is too large.", { status: 413 });
	}
	if (!(error.status >= 400 && error.status < 500)) return null;
	const isBadJson = error.type === "entity.parse.failed";
	const message = isBadJson ? "The body is not valid JSON." : "The request is malformed.";
	return new Refusal("invalid_input", message, { status: error.status });
};

/** What a client is told about an error, over HTTP or the socket. */
export const describeError = (error, log) => {
	const refusal = refusalFrom(error);
	if (refusal) return { status: refusal.status, error: refusal.toJSON() };
	log.error({ err: error }, "a request failed");
	if ((error.parent ?? error).code === DISK_FULL_SQLSTATE)
		return { status: 507, error: DISK_FULL };
	return { status: 500, error: FAULT };
};

export const refuseUnknownRoute = () => {
	throw new Refusal("not_found", "There is no such route.", { status: 404 });
};

export const replyWithError = log => (thrown, _request, response, _next) => {
	const { status, error } = describeError(thrown, log);
	if (error.retry_after_s) response.set("Retry-After", String(error.retry_after_s));
	response.status(status).json({ error });
};
