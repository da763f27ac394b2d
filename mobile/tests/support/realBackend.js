import { fork } from "node:child_process";
import { once } from "node:events";
import { cleanup, configure } from "@testing-library/react-native";
import { http } from "../../services/api";
import { clearUserData } from "../../stores/createStore";
import * as socketLibrary from "socket.io-client";
import { takeOverTimers } from "./phone/lifecycle";

const START_LIMIT_MS = 180_000;

/**
 * Points the app in the enclosing suite at the real backend, over real HTTP and a real socket,
 * on the real clock. `ask(name, …values)` runs a command of backendProcess.js.
 */
export const useRealBackend = () => {
	let child;
	let exited;
	let giveBackTimers;
	const reply = async () => {
		const [{ result, error }] = await Promise.race([
			once(child, "message"),
			exited.then(() => [{ error: "The backend has stopped." }]),
		]);
		if (error) throw new Error(error);
		return result;
	};
	const backend = {
		ask: (name, ...values) => {
			child.send({ name, values });
			return reply();
		},
	};

	beforeAll(async () => {
		child = fork(require.resolve("./backendProcess.js"), { execArgv: [] });
		exited = once(child, "exit");
		await reply();
		Object.assign(backend, await backend.ask("describe"));

		// The build of axios for phones has no way to reach the network from Node.
		const adapter = jest.requireActual("axios/dist/node/axios.cjs").getAdapter("http");
		Object.assign(http.defaults, { adapter, baseURL: backend.origin, proxy: false });
		http.interceptors.response.use(response => {
			backend.code = response.data?.demo_code ?? backend.code;
			return response;
		});
		const { io } = jest.requireActual("socket.io-client");
		jest
			.spyOn(socketLibrary, "io")
			.mockImplementation((_url, options) => io(backend.origin, options));
		configure({ asyncUtilTimeout: 30_000 });
	}, START_LIMIT_MS);

	beforeEach(() => {
		jest.useRealTimers();
		giveBackTimers = takeOverTimers();
		// Replies and events come when they will, not inside a test's `act`.
		globalThis.IS_REACT_ACT_ENVIRONMENT = false;
	});

	afterEach(async () => {
		cleanup();
		clearUserData();
		// The app stops a turn later. What it and the phone leave ticking would outlive the test.
		await new Promise(setImmediate);
		giveBackTimers();
		globalThis.IS_REACT_ACT_ENVIRONMENT = true;
		jest.useFakeTimers();
	});

	afterAll(async () => {
		if (child.connected) child.disconnect();
		await exited;
	});
	return backend;
};
