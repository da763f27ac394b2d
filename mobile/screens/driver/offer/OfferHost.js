import { useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useNewScene, withdrawQuestion } from "../../../components";
import { useCountdown } from "../../../stores/clock";
import { refreshOffer, usePendingOffer } from "../../../stores/offer";
import { hideToast } from "../../../stores/toast";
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

const PendingOffer = ({ offer }) => {
	const secondsLeft = useCountdown(offer.expires_at);
	useEffect(() => {
		// The reply resets the server's clock here, in case the phone's has been changed.
		refreshOffer().catch(() => {});
	}, []);
	return secondsLeft > 0 && <OpenOffer offer={offer} secondsLeft={secondsLeft} />;
};

/** Raises the Offer sheet over whichever screen the driver is on. */
export const OfferHost = ({ children }) => {
	const offer = usePendingOffer(state => state.offer);
	return (
		<View style={styles.fill}>
			{children}
			{offer && <PendingOffer key={offer.id} offer={offer} />}
		</View>
	);
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
