import { Animated, StyleSheet, View } from "react-native";
import { RADIUS, useTheme } from "../../theme";
import { Icon } from "../Icon";
import { usePulse } from "../usePulse";
import { MapMarker } from "./MapMarker";
import { MARKER_SIZE } from "./shapes";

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

const PINS = {
	pickup: { label: "Pickup pin", colour: "action", icon: "car-sport", ink: "onAction" },
	drop: { label: "Drop-off pin", colour: "green", icon: "flag", ink: "card" },
};

/** A map's `overlay`: the pin of one `end` of a trip, whose tip stands on the map's centre. */
export const CentrePin = ({ end, isUnset }) => {
	const { label, colour, icon, ink } = PINS[end];
	const backgroundColor = useTheme().ink(colour);
	return (
		<View
			accessible
			role="img"
			aria-label={label}
			style={[styles.pin, isUnset && styles.faint]}
		>
			<Disc size={36} colour={colour}>
				<Icon name={icon} size={16} colour={ink} />
			</Disc>
			<View style={[styles.stem, { backgroundColor }]} />
		</View>
	);
};

const styles = StyleSheet.create({
	frame: {
		width: MARKER_SIZE,
		height: MARKER_SIZE,
		alignItems: "center",
		justifyContent: "center",
	},
	halo: { borderRadius: RADIUS.pill },
	disc: {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.pill,
		borderWidth: 3,
	},
	pin: {
		position: "absolute",
		bottom: "50%",
		alignSelf: "center",
		alignItems: "center",
		zIndex: 3,
		pointerEvents: "none",
	},
	faint: { opacity: 0.5 },
	stem: { width: 3, height: 14, borderRadius: 2 },
	dial: { alignItems: "center" },
	pointer: {
		borderLeftWidth: 7,
		borderRightWidth: 7,
		borderBottomWidth: 11,
		borderLeftColor: "transparent",
		borderRightColor: "transparent",
	},
});
