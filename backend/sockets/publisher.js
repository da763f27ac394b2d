const OPERATORS = "operators";
const PRESENCE_TIMEOUT_MS = 500;

const userRoom = id => `user:${id}`;
const sessionRoom = id => `session:${id}`;

export const roomsOf = user => [
	userRoom(user.id),
	sessionRoom(user.session_id),
	...(user.role === "operator" ? [OPERATORS] : []),
];

export const operatorSockets = ({ sockets: { adapter, sockets } }) =>
	Array.from(adapter.rooms.get(OPERATORS) ?? [], id => sockets.get(id));

/** How services reach people. Clients never choose their rooms. */
export const createPublisher = io => ({
	toUser: (id, event, payload) => io.to(userRoom(id)).emit(event, payload),

	toOperators: (event, payload) => io.to(OPERATORS).emit(event, payload),

	/** To a customer and the operators, on this process only. */
	toWatchersHere: (customerId, event, payload) =>
		io.local.to([userRoom(customerId), OPERATORS]).emit(event, payload),

	hasOperatorsHere: () => io.sockets.adapter.rooms.has(OPERATORS),

	toOperatorsHere: (event, payload) => io.local.to(OPERATORS).emit(event, payload),

	disconnect: ({ userId, sessionId }) =>
		io.in(userId ? userRoom(userId) : sessionRoom(sessionId)).disconnectSockets(true),

	/** A process that does not answer has no working sockets. */
	async isConnected(id) {
		if (io.sockets.adapter.rooms.has(userRoom(id))) return true;
		const elsewhere = io.in(userRoom(id)).timeout(PRESENCE_TIMEOUT_MS).fetchSockets();
		return (await elsewhere.catch(() => [])).length > 0;
	},
});
