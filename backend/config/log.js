import pino from "pino";

// Database errors carry their query's values, which may be personal.
const describe = error => ({
	type: error.name,
	code: error.code ?? error.parent?.code,
	message: error.message,
	stack: error.stack,
});

export const createLog = level => pino({ level, serializers: { err: describe } });
