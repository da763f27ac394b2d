import { useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useNewScene, withdrawQuestion } from "../../../components";
import { useCountdown } from "../../../stores/clock";
import { useCurrentJob } from "../../../stores/currentJob";
import { refreshOffer, usePendingOffer } from "../../../stores/offer";
import { isWorking } from "../../../stores/reporting";
import { hideToast } from "../../../stores/toast";
import { NextOfferBar } from "./NextOfferBar";
import { OfferSheet } from "./OfferSheet";
import { useBackHeld } from "./useBackHeld";

const OpenOffer = props => {
	useNewScene();
	useBackHeld();
	useEffect(() => {
		Keyboard.dismiss();
		withdrawQuestion();
		hideToast();
	}, []);
	return <OfferSheet {...props} />;
};

const PendingOffer = ({ offer, as: Shown }) => {
	const secondsLeft = useCountdown(offer.expires_at);
	useEffect(() => {
		// The reply resets the server's clock here, in case the phone's has been changed.
		refreshOffer().catch(() => {});
	}, []);
	return secondsLeft > 0 && <Shown offer={offer} secondsLeft={secondsLeft} />;
};

/** Raises the Offer sheet over any screen, except that a job in hand is only pushed down. */
export const OfferHost = ({ children }) => {
	const offer = usePendingOffer(state => state.offer);
	const isNext = useCurrentJob(({ job }) => isWorking(job)) && Boolean(offer?.is_next);
	const insets = useSafeAreaInsets();
	return (
		<View style={styles.fill}>
			{isNext && <PendingOffer key={offer.id} offer={offer} as={NextOfferBar} />}
			<SafeAreaInsetsContext value={isNext ? { ...insets, top: 0 } : insets}>
				{children}
			</SafeAreaInsetsContext>
			{offer && !isNext && <PendingOffer key={offer.id} offer={offer} as={OpenOffer} />}
		</View>
	);
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
