import { OpenAPIRegistry, OpenApiGeneratorV31 } from "@asteasolutions/zod-to-openapi";
import { z } from "zod";

const json = schema => ({ "application/json": { schema } });

const REFUSAL = z.object({
	error: z.object({
		code: z.string(),
		message: z.string(),
		field: z.string().optional(),
	}),
});

const formWith = field => ({
	"multipart/form-data": {
		schema: {
			type: "object",
			required: [field],
			properties: { [field]: { type: "string", format: "binary" } },
		},
	},
});

const describeInput = ({ method, input, receive }) => {
	if (receive) return { body: { content: formWith(receive.field) } };
	if (!input) return {};
	return method === "GET" ? { query: input } : { body: { content: json(input) } };
};

/** The route table as an OpenAPI document. Replies are described in docs/api.md. */
export const describeRoutes = routes => {
	const registry = new OpenAPIRegistry();
	registry.registerComponent("securitySchemes", "token", {
		type: "http",
		scheme: "bearer",
	});
	for (const route of routes) {
		registry.registerPath({
			method: route.method.toLowerCase(),
			path: route.path.replace(/:(\w+)/g, "{$1}"),
			description: route.access
				? `For: ${route.access.map(role => role ?? "new account").join(", ")}`
				: "For anyone",
			security: route.access ? [{ token: [] }] : [],
			request: { params: route.params ?? undefined, ...describeInput(route) },
			responses: {
				"2XX": { description: "Done" },
				"4XX": { description: "Refused", content: json(REFUSAL) },
			},
		});
	}
	return new OpenApiGeneratorV31(registry.definitions).generateDocument({
		openapi: "3.1.0",
		info: { title: "Tow Truck", version: "0.2.0" },
	});
};
