// The one owner of the socket: it opens it for a profile, and feeds the stores from it.
import { createListeners } from "@towtruck/client";
import { EVENTS } from "@towtruck/common";
import { closeSocket, onSocketEvent, openSocket } from "../services/socket";
import { useConnection } from "./connection";
import { receiveJob, receiveTruck, refreshJob } from "./currentJob";
import { receiveDriverAccount, refreshDriverAccount } from "./driverAccount";
import { receiveOffer, refreshOffer } from "./offer";
import { queryClient } from "./queryClient";
import { useSession } from "./session";

const catchUps = createListeners();

/** Hears when events may have been missed: at sign-in, reconnect and return to the app. */
export const onCatchUp = catchUps.add;

export const catchUp = () => {
	const { profile } = useSession.getState();
	if (!profile) return;
	const reads = profile.role === "driver" ? [refreshDriverAccount, refreshOffer] : [];
	// What fails here is read again at the next connect.
	Promise.allSettled([refreshJob, ...reads].map(read => read()));
	queryClient.refetchQueries(
		{ type: "active", predicate: ({ state }) => state.status === "error" },
		{ cancelRefetch: false },
	);
	catchUps.call();
};

export const followSocket = () => [
	closeSocket,
	onSocketEvent(EVENTS.jobStatus, receiveJob),
	onSocketEvent(EVENTS.driverPing, receiveTruck),
	onSocketEvent(EVENTS.offer, receiveOffer),
	onSocketEvent(EVENTS.driverAccount, receiveDriverAccount),
	onSocketEvent("disconnect", () => useConnection.setState({ isLive: false })),
	onSocketEvent("connect", () => {
		useConnection.setState({ isLive: true });
		catchUp();
	}),
];

export const goLiveAs = profileId => {
	closeSocket();
	if (!profileId) return;
	openSocket();
	catchUp();
};
