import { usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import {
	Button,
	ErrorNotice,
	Notice,
	Screen,
	Text,
	askToConfirm,
} from "../../components";
import { useJob } from "../../stores/currentJob";
import { submitApplication, useDriverAccount } from "../../stores/driverAccount";
import { useSavedForm } from "../../stores/formEdits";
import { usePhotosInHand } from "../../stores/photos";
import { isWorking } from "../../stores/reporting";
import { showToast } from "../../stores/toast";
import { VerificationNotice } from "./home/VerificationNotice";
import {
	withUploads,
	applicationOf,
	formSchema,
	formValuesOf,
	needsReview,
} from "./onboarding/application";
import { ApplicationPhotos } from "./onboarding/ApplicationPhotos";
import { TruckFields } from "./onboarding/TruckFields";

const DISCARD = {
	title: "Leave without saving?",
	message: "What you changed here will be lost.",
	confirmLabel: "Leave",
	cancelLabel: "Keep editing",
	isDanger: true,
};

export const DriverOnboardingScreen = ({ navigation }) => {
	const account = useDriverAccount(state => state.account);
	const isOnJob = isWorking(useJob());
	const [initial] = useState(() => formValuesOf(account));
	const isSaved = useRef(false);
	const isAddingPhoto = usePhotosInHand() > 0;
	const isApproved = account?.verification === "approved";

	const form = useSavedForm("application", {
		schema: formSchema,
		initial,
		onSubmit: async values => {
			await submitApplication(applicationOf(await withUploads(values, form.set)));
			isSaved.current = true;
			showToast(isForReview ? "Sent for review." : "Saved.");
			navigation.goBack();
		},
	});
	const isForReview = !isApproved || needsReview(form.values, initial);
	const isLocked = isOnJob || account?.verification === "suspended";

	// An accepted job must get the screen at once, whatever is half typed here.
	usePreventRemove(form.isDirty && !isLocked, async ({ data: { action } }) => {
		if (!isSaved.current && !(await askToConfirm(DISCARD))) return;
		form.discard();
		navigation.dispatch(action);
	});

	return (
		<Screen
			title={account ? "Truck and documents" : "Get verified"}
			subtitle={!account && "An operator checks every driver"}
			footer={
				<>
					<ErrorNotice error={form.error} />
					{Object.keys(form.errors).length > 0 && (
						<Text variant="caption" colour="red" isCentred>
							Something above is missing or wrong.
						</Text>
					)}
					{isApproved && isForReview && (
						<Text variant="caption" colour="amber" isCentred>
							This change takes you offline until it has been approved.
						</Text>
					)}
					<Button
						label={isForReview ? "Submit for review" : "Save"}
						isBusy={form.isBusy || isAddingPhoto}
						isDisabled={isLocked}
						onPress={form.submit}
					/>
				</>
			}
		>
			{account && <VerificationNotice account={account} />}
			{isOnJob && <Notice message="Finish your current job before changing details." />}
			<TruckFields form={form} />
			<ApplicationPhotos form={form} />
		</Screen>
	);
};
