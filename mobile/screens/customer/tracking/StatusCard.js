import { PING_STALE_MS, isTow } from "@towtruck/common";
import { format } from "date-fns/format";
import { StyleSheet } from "react-native";
import { Badge, Card, Inline, Text, formatEta } from "../../../components";
import { useNow } from "../../../stores/clock";
import { useIsCutOff } from "../../../stores/connection";
import { useTruck } from "../../../stores/tracking";
import { SPACE } from "../../../theme";
import { useArrival } from "./useArrival";

const headlineOf = job =>
	({
		assigned: job.driver_is_finishing
			? "Your driver is finishing a job"
			: "A driver has your job",
		en_route: "Your truck is on its way",
		arrived: "Your truck has arrived",
		in_progress: isTow(job) ? "On the way to the drop-off" : "Your driver is at work",
	})[job.status];

export const useIsDelayed = truck => useNow() - Date.parse(truck?.at) > PING_STALE_MS;

export const StatusCard = ({ job }) => {
	const truck = useTruck();
	const isSilent = useIsDelayed(truck);
	const isCutOff = useIsCutOff();
	const isDelayed = isSilent || isCutOff;
	const { seconds: eta, at, isLate } = useArrival(job, truck);
	return (
		<Card style={styles.card}>
			<Text
				variant={eta === null ? "heading" : "strong"}
				role="heading"
				aria-live="polite"
			>
				{headlineOf(job)}
			</Text>
			{(eta !== null || isDelayed) && (
				<Inline gap="sm" isWrapping isSpread>
					{eta !== null && (
						<Text variant="hero" colour={isDelayed ? "quiet" : "blue"}>
							{formatEta(eta)}
						</Text>
					)}
					{at !== null && !isDelayed && (
						<Text colour="quiet">at {format(at, "HH:mm")}</Text>
					)}
					{isLate && !isDelayed && (
						<Badge tone="amber" icon="time-outline" label="Running late" />
					)}
					{isDelayed && (
						<Badge tone="amber" icon="warning-outline" label="Location delayed" />
					)}
				</Inline>
			)}
		</Card>
	);
};

const styles = StyleSheet.create({
	card: { flex: 1, gap: SPACE.xs, paddingVertical: SPACE.md },
});
