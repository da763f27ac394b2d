import { idParamsSchema } from "@towtruck/common";

/**
 * One row of the route table. `input` is the schema of a GET's query or of any other
 * method's body. Options: `status` of success, `params` (the path's schema, unless it is
 * one `:id`), `limit` (the name of a rate limit), and `receive`, middleware that reads a body which is not JSON.
 */
export const route = (line, access, input, handle, options) => {
	const [method, path] = line.split(" ");
	const params = path.includes(":id") ? idParamsSchema : null;
	const limit = access ? "member" : "anyone";
	return { method, path, access, input, handle, params, limit, status: 200, ...options };
};

export const CREATED = { status: 201 };
