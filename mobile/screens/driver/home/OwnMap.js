import { useFocusEffect } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { MapCamera, RegionMap, TruckMarker } from "../../../components/map";
import { useConfig } from "../../../stores/config";
import { keepPositionFresh, useDriverPosition } from "../../../stores/driverPosition";
import { RADIUS, useTheme } from "../../../theme";

const SPAN_M = 1500;

/** Takes the room that the dashboard leaves. The truck is grey unless others can see it. */
export const OwnMap = ({ isOnline }) => {
	const start = useConfig()?.region.start;
	const position = useDriverPosition(state => state.position);
	const isLost = useDriverPosition(state => state.isLost);
	useFocusEffect(keepPositionFresh);

	return (
		<RegionMap
			label="Map of where you are"
			isStatic
			style={[useTheme().surface, styles.map]}
		>
			<MapCamera points={[position ?? start]} spanM={SPAN_M} />
			{position && (
				<TruckMarker point={position} label="Your truck" isStale={isLost || !isOnline} />
			)}
		</RegionMap>
	);
};

const styles = StyleSheet.create({ map: { minHeight: 180, borderRadius: RADIUS.card } });
