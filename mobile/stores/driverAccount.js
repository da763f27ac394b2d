import { TRUCK_TYPES } from "@towtruck/common";
import { z } from "zod";
import { api } from "../services/api";
import { deliverPush } from "../services/pushGateway";
import { SET_OFFLINE } from "../services/pushMessages";
import { createUserStore } from "./createStore";
import { listOf, serviceShape } from "./savedShapes";

const accountShape = z.looseObject({
	version: z.number(),
	truck_type: z.enum(TRUCK_TYPES),
	services_offered: listOf(serviceShape),
	doc_photo_urls: z.array(z.string()),
});

/** Once `isLoaded`, a null `account` means that the driver has not been through onboarding. */
export const useDriverAccount = createUserStore(
	{ account: null, isLoaded: false, error: null },
	{ saveAs: "driverAccount", saved: { account: accountShape, isLoaded: z.boolean() } },
);

export const receiveDriverAccount = incoming => {
	const { account: held } = useDriverAccount.getState();
	const account = held?.version > incoming.version ? held : incoming;
	useDriverAccount.setState({ account, isLoaded: true, error: null });
	const isByOthers = account.offline_reason || account.verification === "suspended";
	if (held?.online && !account.online && isByOthers) deliverPush(SET_OFFLINE, account);
};

export const refreshDriverAccount = async () => {
	try {
		receiveDriverAccount(await api.get("/driver/account"));
	} catch (error) {
		useDriverAccount.setState(
			error.status === 404 ? { isLoaded: true, error: null } : { error },
		);
	}
};

export const submitApplication = async application =>
	receiveDriverAccount(await api.put("/driver/account", application));
