import { CameraView, useCameraPermissions } from "expo-camera";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../theme";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { ErrorNotice, Notice } from "./Notice";
import { useAction } from "./useAction";

export const CameraDialog = ({ title, facing = "back", onTaken, onClose }) => {
	const camera = useRef(null);
	const [permission] = useCameraPermissions({ request: true, get: false });
	const [state, setState] = useState("starting");
	const shutter = useAction(async () => onTaken(await camera.current.takePictureAsync()));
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
