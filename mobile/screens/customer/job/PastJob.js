import {
	SERVICES,
	STATUS_BADGES,
	accountBadgesOf,
	accountOf,
	formatMoney,
} from "@towtruck/common";
import { format } from "date-fns/format";
import { StyleSheet, View } from "react-native";
import { Badge, Card, IconTile, Inline, Text } from "../../../components";
import { useProfile } from "../../../stores/session";

const REPORT_BADGES = {
	open: { label: "Report open", tone: "amber", icon: "flag-outline" },
	resolved: { label: "Report answered", tone: "blue", icon: "flag-outline" },
};

/** A job in a list: what it cost its customer, or its driver's share. */
export const PastJob = ({ job, onPress }) => {
	const isDriver = useProfile()?.role === "driver";
	const { label, icon, tone } = SERVICES[job.service];
	const money = amount => formatMoney(amount, job.currency);
	const date = format(job.confirmed_at, "d MMM yyyy, HH:mm");
	const place = job.pickup_address ?? job.pickup_town;
	const account = accountOf(job);
	const total = money(isDriver ? job.driver_share : account.due);
	// A refund leaves the driver's share alone.
	const badges = [
		...accountBadgesOf(isDriver ? { state: account.state } : account, money),
		...(job.dispute ? [REPORT_BADGES[job.dispute.status]] : []),
	];
	return (
		<Card
			label={[
				label,
				date,
				STATUS_BADGES[job.status].label,
				place,
				total,
				...badges.map(badge => badge.label),
			].join(", ")}
			onPress={onPress}
		>
			<Inline isWrapping>
				<IconTile name={icon} tone={tone} />
				<View style={styles.words}>
					<Text variant="row">{label}</Text>
					<Text variant="caption">{date}</Text>
				</View>
				<Badge {...STATUS_BADGES[job.status]} />
			</Inline>
			<Inline>
				<Text variant="caption" numberOfLines={2} style={styles.words}>
					{place}
				</Text>
				<Text variant="price">{total}</Text>
			</Inline>
			{badges.length > 0 && (
				<Inline gap="sm" isWrapping>
					{badges.map(badge => (
						<Badge key={badge.label} {...badge} />
					))}
				</Inline>
			)}
		</Card>
	);
};

const styles = StyleSheet.create({
	words: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
