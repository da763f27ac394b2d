/**
 * The one error that users see. `message` is fit to show, `status` is its HTTP status,
 * and `details` (such as `field`) travel to the client beside the code.
 */
export class Refusal extends Error {
	constructor(code, message, { status = 422, ...details } = {}) {
		super(message);
		this.name = "Refusal";
		this.code = code;
		this.status = status;
		this.details = details;
	}

	toJSON() {
		return { code: this.code, message: this.message, ...this.details };
	}
}

export const notFound = what =>
	new Refusal("not_found", `That ${what} was not found.`, { status: 404 });

export const conflict = (code, message, details) =>
	new Refusal(code, message, { status: 409, ...details });
