import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import {
	IconButton,
	Inline,
	OfflineNotice,
	Screen,
	Sheet,
	Text,
	TopOverlay,
} from "../../components";
import { MapCamera, PickupMarker, RegionMap } from "../../components/map";
import { useConfig } from "../../stores/config";
import { changeDraft, useRecentPickup, discardStaleDraft } from "../../stores/draft";
import { locateMe, useHere } from "../../stores/here";
import { onCatchUp } from "../../stores/live";
import { HereNotice } from "./HereNotice";
import { HereLabel } from "./home/HereLabel";
import { ResumeBanner } from "./home/ResumeBanner";
import { ServiceTiles } from "./home/ServiceTiles";

const CONTROLS_HEIGHT = 64;

export const HomeScreen = ({ navigation }) => {
	const here = useHere();
	const start = useConfig()?.region.start;
	const [sheetHeight, setSheetHeight] = useState(0);
	const [recentres, setRecentres] = useState(0);
	const chosen = useRecentPickup(here.point);
	const pickup = chosen ?? here.point;
	const centre = pickup ?? start;

	useFocusEffect(
		useCallback(() => {
			discardStaleDraft();
			locateMe();
			return onCatchUp(locateMe);
		}, []),
	);

	const handleRecentre = () => {
		if (chosen && here.point) changeDraft({ pickup: null });
		locateMe({ isTap: true });
		setRecentres(recentres + 1);
	};

	return (
		<Screen body="full">
			<RegionMap label="Map of where you are" bottomInset={sheetHeight}>
				<MapCamera
					points={[centre]}
					padding={{ top: CONTROLS_HEIGHT, bottom: sheetHeight }}
					moveKey={[centre?.lat, centre?.lng, recentres]}
				/>
				{pickup && <PickupMarker point={pickup} label={chosen ? "Pickup" : "You"} />}
			</RegionMap>
			<TopOverlay>
				<Inline gap="sm" isSpread style={{ pointerEvents: "box-none" }}>
					<Inline gap="sm">
						<IconButton
							isFloating
							icon="person-outline"
							label="Settings"
							onPress={() => navigation.navigate("Settings")}
						/>
						<IconButton
							isFloating
							icon="time-outline"
							label="History"
							onPress={() => navigation.navigate("History")}
						/>
					</Inline>
					<IconButton
						isFloating
						icon="locate-outline"
						colour="blue"
						label="Find my location"
						onPress={handleRecentre}
					/>
				</Inline>
				<ResumeBanner />
			</TopOverlay>
			<Sheet label="Services" onHeightChange={setSheetHeight}>
				<Text variant="heading" role="heading">
					What do you need?
				</Text>
				<OfflineNotice />
				{!chosen && (
					<HereNotice
						here={here}
						advice="Search for the place, or choose a service and use its map."
					/>
				)}
				{(chosen || !here.isStandIn) && (
					<HereLabel pickup={pickup} isLocating={here.isLocating} />
				)}
				<ServiceTiles near={pickup} chosen={chosen} />
			</Sheet>
		</Screen>
	);
};
