import { createSocket } from "@towtruck/client";
import { refreshTokens } from "./api";
import { SERVER_URL } from "./serverUrl";
import { readTokens } from "./tokens";

export const { openSocket, closeSocket, reconnectSocket, emitEvent, onSocketEvent } =
	createSocket({ url: SERVER_URL, readTokens, refreshTokens });
