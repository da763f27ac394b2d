import { asRefusal, useAction } from "@towtruck/client";
import { MAX_PHOTOS } from "@towtruck/common";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { pickFromLibrary, keepPhoto } from "../stores/photos";
import { showError } from "../stores/toast";
import { Button, IconButton } from "./Button";
import { Field } from "./Field";
import { CameraDialog } from "./heavyParts";
import { Inline, Stack } from "./Layout";
import { Photo } from "./Photo";

/**
 * Shows `photos` (local uris or stored urls), and hands `onAdd` a list of new local JPEGs.
 * With a `max` of 1 the buttons stay, and the new photo is meant to replace the old.
 */
export const PhotoPicker = ({
	label,
	photos,
	max = MAX_PHOTOS,
	facing,
	onAdd,
	onRemove,
	error,
	hint,
}) => {
	const [isCameraOpen, setIsCameraOpen] = useState(false);
	const [problem, setProblem] = useState(null);
	const room = max === 1 ? 1 : max - photos.length;

	const add = async (files, { isFromCamera } = {}) => {
		const uris = [];
		const problems = [];
		for (const file of files) {
			if (uris.length === room) {
				problems.push(
					`${file.fileName ?? "A photo"} was left out: ${max} photos at most.`,
				);
				continue;
			}
			await keepPhoto(file).then(
				uri => uris.push(uri),
				failure => problems.push(asRefusal(failure).message),
			);
		}
		setProblem(problems.join(" "));
		if (uris.length > 0) await onAdd(uris, { isFromCamera });
	};
	const adding = useAction(add, { onError: refusal => setProblem(refusal.message) });

	const handleTaken = file => {
		setIsCameraOpen(false);
		adding.run([file], { isFromCamera: true });
	};
	const source = (name, icon, onPress) => (
		<Button
			label={name}
			spokenLabel={`${label}: ${name}`}
			icon={icon}
			kind="secondary"
			isCompact
			isBusy={adding.isBusy}
			onPress={onPress}
			style={styles.source}
		/>
	);

	return (
		<Field
			label={label}
			error={problem || error}
			hint={room > 0 ? hint : `${max} photos at most.`}
		>
			{photos.length > 0 && (
				<Inline gap="sm" isWrapping>
					{photos.map((url, index) => (
						<Stack key={`${index} ${url.slice(-40)}`}>
							<Photo url={url} label={`${label} ${index + 1}`} size={104} />
							{onRemove && (
								<IconButton
									icon="close"
									label={`Remove ${label} ${index + 1}`}
									isFloating
									onPress={() => onRemove(index)}
									style={styles.remove}
								/>
							)}
						</Stack>
					))}
				</Inline>
			)}
			{room > 0 && (
				<Inline gap="sm" isWrapping>
					{source("Camera", "camera-outline", () => setIsCameraOpen(true))}
					{source("Library", "images-outline", () =>
						pickFromLibrary(room).then(adding.run, showError),
					)}
				</Inline>
			)}
			{isCameraOpen && (
				<CameraDialog
					title={label}
					facing={facing}
					onTaken={handleTaken}
					onClose={() => setIsCameraOpen(false)}
				/>
			)}
		</Field>
	);
};

const styles = StyleSheet.create({
	source: { flexGrow: 1 },
	remove: { position: "absolute", top: 2, right: 2 },
});
