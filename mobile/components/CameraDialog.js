import { useAction } from "@towtruck/client";
import { CameraView, useCameraPermissions } from "expo-camera";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../theme";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { ErrorNotice, Notice } from "./Notice";

const WARM_UP_TRIES = 100;
const WARM_UP_PAUSE_MS = 100;

// A browser calls the camera ready a moment before its first frame.
const takePicture = async (camera, triesLeft = WARM_UP_TRIES) => {
	try {
		return await camera.takePictureAsync();
	} catch (error) {
		if (error.code !== "ERR_CAMERA_NOT_READY" || triesLeft === 0) throw error;
		await new Promise(resolve => setTimeout(resolve, WARM_UP_PAUSE_MS));
		return takePicture(camera, triesLeft - 1);
	}
};

export const CameraDialog = ({ title, facing = "back", onTaken, onClose }) => {
	const camera = useRef(null);
	const [permission] = useCameraPermissions({ request: true, get: false });
	const [state, setState] = useState("starting");
	const shutter = useAction(async () => onTaken(await takePicture(camera.current)));
	const isUnusable = state === "failed" || permission?.granted === false;

	return (
		<Dialog title={title} onClose={onClose}>
			{isUnusable ? (
				<Notice
					tone="amber"
					message="The camera cannot be used. Allow it in your settings, or choose from the library."
				/>
			) : (
				<View style={styles.finder}>
					{permission?.granted && (
						<CameraView
							ref={camera}
							facing={facing}
							onCameraReady={() => setState("ready")}
							onMountError={() => setState("failed")}
							style={StyleSheet.absoluteFill}
						/>
					)}
				</View>
			)}
			<ErrorNotice error={shutter.error} />
			<Button
				label="Take photo"
				icon="camera-outline"
				isDisabled={state !== "ready"}
				isBusy={shutter.isBusy}
				onPress={shutter.run}
			/>
			<Button label="Close" kind="secondary" onPress={onClose} />
		</Dialog>
	);
};

const styles = StyleSheet.create({
	finder: {
		width: "100%",
		aspectRatio: 3 / 4,
		borderRadius: RADIUS.input,
		overflow: "hidden",
	},
});
