import { useEffect, useEffectEvent, useState } from "react";
import { Button, Dialog, ErrorNotice, Text, useAction } from "../../../components";
import { showToast } from "../../../stores/toast";
import { sendLink, shareJob, stopSharing } from "../../../stores/underway";

export const ShareDialog = ({ job, onClose }) => {
	const [url, setUrl] = useState(null);
	const making = useAction(async () => setUrl(await shareJob(job)));
	const makeLink = useEffectEvent(making.run);
	useEffect(() => void makeLink(), []);

	const sending = useAction(async () => {
		if (await sendLink("Follow my tow truck:", url)) showToast("The link is copied.");
		onClose();
	});
	const stopping = useAction(async () => {
		await stopSharing(job);
		showToast("The link no longer works.");
		onClose();
	});

	return (
		<Dialog
			title="Let someone follow the truck"
			message="Anyone with the link sees the truck and where it is going, until the job ends. They see no price, phone number or chat."
			onClose={onClose}
		>
			{url && (
				<Text variant="strong" colour="blue" selectable>
					{url}
				</Text>
			)}
			<ErrorNotice error={making.error} onRetry={making.run} />
			<ErrorNotice error={sending.error ?? stopping.error} />
			<Button
				label="Send the link"
				icon="share-outline"
				isBusy={making.isBusy}
				isDisabled={!url}
				onPress={sending.run}
			/>
			<Button
				label="Stop sharing"
				kind="secondary"
				isBusy={stopping.isBusy}
				isDisabled={!url}
				onPress={stopping.run}
			/>
			<Button label="Close" kind="link" onPress={onClose} />
		</Dialog>
	);
};
