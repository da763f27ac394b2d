import { useEffect } from "react";
import { SignInScreen } from "../screens/account/SignInScreen";
import { useSession } from "../stores/session";
import { useCodeStep } from "../stores/signIn";
import { useStartUp } from "../stores/startApp";
import { RootStack, preloadRootStack } from "./signedIn";

/** Sign-in stands outside the navigator, so that a browser can show it before loading that. */
export const Entrance = () => {
	const isSignedIn = useSession(state => state.isSignedIn);
	const { isRestored } = useStartUp();

	// The wait for the code is time enough to fetch what comes next.
	const isAwaitingCode = useCodeStep(({ step }) => Boolean(step));
	useEffect(() => {
		if (isAwaitingCode) preloadRootStack();
	}, [isAwaitingCode]);

	if (!isRestored) return null;
	return isSignedIn ? <RootStack /> : <SignInScreen />;
};
