import { Animated, StyleSheet } from "react-native";
import { RADIUS, SPACE, useTheme } from "../theme";
import { Button } from "./Button";
import { IconTile } from "./Icon";
import { Stack } from "./Layout";
import { Text } from "./Text";
import { usePulse } from "./usePulse";

/** An icon disc, a title and one sentence. `action` holds Button props. */
export const EmptyState = ({ icon, tone, title, message, action }) => (
	<Stack style={styles.empty}>
		<IconTile name={icon} tone={tone} size={76} isRound />
		<Text variant="heading" role="heading" aria-level={2} isCentred>
			{title}
		</Text>
		{Boolean(message) && (
			<Text colour="quiet" isCentred>
				{message}
			</Text>
		)}
		{action && <Button {...action} style={styles.action} />}
	</Stack>
);

export const ErrorState = ({ error, onRetry }) => (
	<EmptyState
		icon={error.status === 0 ? "cloud-offline-outline" : "alert-circle-outline"}
		tone="amber"
		title="That did not load"
		message={error.message}
		action={{ label: "Try again", onPress: onRetry }}
	/>
);

export const Skeleton = ({ count = 3, height = 84 }) => {
	const { colours } = useTheme();
	const pulse = usePulse();
	const look = { height, backgroundColor: colours.border, opacity: pulse(1, 0.4, 1) };
	return (
		<Stack accessible role="progressbar" aria-label="Loading">
			{Array.from({ length: count }, (_, index) => (
				<Animated.View key={index} style={[styles.bone, look]} />
			))}
		</Stack>
	);
};

/** Picks the state of a query. Data that is already there outlasts a failed refresh. */
export const QueryView = ({
	query,
	empty,
	isEmpty = data => data.length === 0,
	skeleton,
	children,
}) => {
	const { data, error, isFetching, refetch } = query;
	if (data !== undefined)
		return empty && isEmpty(data) ? <EmptyState {...empty} /> : children(data);
	if (error && !isFetching) return <ErrorState error={error} onRetry={refetch} />;
	return <Skeleton {...skeleton} />;
};

const styles = StyleSheet.create({
	empty: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		padding: SPACE.xl,
	},
	action: { minWidth: 180, marginTop: SPACE.sm },
	bone: { borderRadius: RADIUS.card },
});
