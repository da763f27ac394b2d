import { metresBetween } from "@towtruck/common";
import { Notice, formatKm } from "../../components";
import { useHere } from "../../stores/here";

const FAR_M = 1000;

/** A pickup that was chosen earlier, or for someone else, may be nowhere near the phone. */
export const FarPickupNotice = ({ pickup }) => {
	const { point, isStandIn } = useHere();
	const gapM = pickup && point && !isStandIn ? metresBetween(point, pickup) : 0;
	if (gapM < FAR_M + (point?.accuracy_m ?? 0)) return null;
	const message = `The pickup is ${formatKm(gapM / 1000)} from where you are now.`;
	return <Notice tone="amber" message={message} />;
};
