import { Animated, StyleSheet, View } from "react-native";
import { RADIUS, useTheme } from "../../theme";
import { Icon } from "../Icon";
import { usePulse } from "../usePulse";
import { MapMarker } from "./MapMarker";

const Disc = ({ size, colour, children }) => {
	const { colours, ink } = useTheme();
	const look = {
		width: size,
		height: size,
		backgroundColor: ink(colour),
		borderColor: colours.onAction,
		boxShadow: `0 2px 6px ${colours.shadow}`,
	};
	return <View style={[styles.disc, look]}>{children}</View>;
};

export const PickupMarker = ({ label = "Pickup", ...props }) => {
	const { colours } = useTheme();
	const pulse = usePulse(2000);
	const halo = {
		backgroundColor: colours.action,
		opacity: pulse(0.45, 0),
		transform: [{ scale: pulse(0.4, 1) }],
	};
	return (
		<MapMarker label={label} layer={1} {...props}>
			<View style={styles.frame}>
				<Animated.View style={[StyleSheet.absoluteFill, styles.halo, halo]} />
				<Disc size={24} colour="action" />
			</View>
		</MapMarker>
	);
};

export const DropOffMarker = props => (
	<MapMarker label="Drop-off" {...props}>
		<View style={styles.frame}>
			<Disc size={34} colour="green">
				<Icon name="flag" size={16} colour="card" />
			</Disc>
		</View>
	</MapMarker>
);

/** The disc stays upright, and its pointer turns to `point.heading`. */
export const TruckMarker = ({ point, isStale, label = "Truck" }) => {
	const { ink } = useTheme();
	const colour = isStale ? "quiet" : "text";
	const turn = { transform: [{ rotate: `${point.heading}deg` }] };
	return (
		<MapMarker point={point} label={label} layer={2}>
			<View style={styles.frame}>
				{point.heading != null && (
					<View style={[StyleSheet.absoluteFill, styles.dial, turn]}>
						<View style={[styles.pointer, { borderBottomColor: ink(colour) }]} />
					</View>
				)}
				<Disc size={38} colour={colour}>
					<Icon name="car" colour="card" />
				</Disc>
			</View>
		</MapMarker>
	);
};

const styles = StyleSheet.create({
	frame: { width: 60, height: 60, alignItems: "center", justifyContent: "center" },
	halo: { borderRadius: RADIUS.pill },
	disc: {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.pill,
		borderWidth: 3,
	},
	dial: { alignItems: "center" },
	pointer: {
		borderLeftWidth: 7,
		borderRightWidth: 7,
		borderBottomWidth: 11,
		borderLeftColor: "transparent",
		borderRightColor: "transparent",
	},
});
