import { StyleSheet } from "react-native";
import { Button, Inline, useAction } from "../../../components";
import { respondToOffer } from "../../../stores/offerResponse";
import { showError } from "../../../stores/toast";
import { Countdown } from "./Countdown";

export const OfferAnswers = ({ offer, secondsLeft, isCompact, style }) => {
	const accepting = useAction(() => respondToOffer(offer, "accepted"), {
		onError: showError,
	});
	const declining = useAction(() => respondToOffer(offer, "declined"), {
		onError: showError,
	});
	return (
		<Inline gap="sm" style={style}>
			<Countdown secondsLeft={secondsLeft} />
			<Button
				label="Decline"
				kind="secondary"
				isCompact={isCompact}
				isBusy={declining.isBusy}
				isDisabled={accepting.isBusy}
				onPress={declining.run}
				style={styles.decline}
			/>
			<Button
				label="Accept"
				isCompact={isCompact}
				isBusy={accepting.isBusy}
				isDisabled={declining.isBusy}
				onPress={accepting.run}
				style={styles.accept}
			/>
		</Inline>
	);
};

const styles = StyleSheet.create({
	decline: { flexGrow: 1, flexShrink: 1 },
	accept: { flexGrow: 4, flexShrink: 1 },
});
