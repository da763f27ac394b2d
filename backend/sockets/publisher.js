const OPERATORS = "operators";
const PRESENCE_TIMEOUT_MS = 500;

const userRoom = id => `user:${id}`;
const sessionRoom = id => `session:${id}`;

export const roomsOf = user => [
	userRoom(user.id),
	sessionRoom(user.session_id),
	...(user.role === "operator" ? [OPERATORS] : []),
];

const socketsIn = ({ sockets: { adapter, sockets } }, room) =>
	[...(adapter.rooms.get(room) ?? [])].map(id => sockets.get(id));

/** On this process, oldest first. */
export const socketsOf = (io, user) => socketsIn(io, userRoom(user.id));

export const operatorSockets = io => socketsIn(io, OPERATORS);

/** How services reach people. Clients never choose their rooms. */
export const createPublisher = (io, cluster) => {
	const isHere = room => io.sockets.adapter.rooms.has(room);
	const isAlone = () => !cluster || cluster.isAlone();

	// A room holds a socket or two, and a broadcast costs more than sending to each.
	const emitHere = (room, event, payload) => {
		for (const socket of socketsIn(io, room)) socket.emit(event, payload);
	};

	const emit = (room, event, payload) =>
		isAlone() ? emitHere(room, event, payload) : io.to(room).emit(event, payload);

	return {
		/** Whether this is the only process that serves the database. */
		isAlone,

		toUser: (id, event, payload) => emit(userRoom(id), event, payload),

		toOperators: (event, payload) => emit(OPERATORS, event, payload),

		/** To a customer and the operators, on this process only. */
		toWatchersHere(customerId, event, payload) {
			emitHere(userRoom(customerId), event, payload);
			emitHere(OPERATORS, event, payload);
		},

		mayHaveOperators: () => !isAlone() || isHere(OPERATORS),

		hasOperatorsHere: () => isHere(OPERATORS),

		toOperatorsHere: (event, payload) => emitHere(OPERATORS, event, payload),

		disconnect: ({ userId, sessionId }) =>
			io.in(userId ? userRoom(userId) : sessionRoom(sessionId)).disconnectSockets(true),

		/** A process that does not answer has no working sockets. */
		async isConnected(id) {
			if (isHere(userRoom(id))) return true;
			const elsewhere = io.in(userRoom(id)).timeout(PRESENCE_TIMEOUT_MS).fetchSockets();
			return (await elsewhere.catch(() => [])).length > 0;
		},
	};
};
