import { api } from "../services/api";
import { createUserStore } from "./createStore";

/** Once `isLoaded`, a null `account` means that the driver has not been through onboarding. */
export const useDriverAccount = createUserStore(
	{ account: null, isLoaded: false, error: null },
	{ saveAs: "driverAccount", keys: ["account", "isLoaded"] },
);

export const receiveDriverAccount = incoming =>
	useDriverAccount.setState(({ account }) => ({
		account: account?.version > incoming.version ? account : incoming,
		isLoaded: true,
		error: null,
	}));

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
