import { useNavigation } from "@react-navigation/native";
import { requestSchema } from "@towtruck/common";
import { dismissJob } from "../../../stores/currentJob";
import { startDraftFromJob } from "../../../stores/draft";
import { requestQuote } from "../../../stores/quote";
import { showToast } from "../../../stores/toast";

/** Ways from an ended job into a new request that is already filled in. */
export const useRequestAgain = job => {
	const navigation = useNavigation();

	const open = (screens, options) => {
		startDraftFromJob(job, options);
		navigation.reset({ routes: ["Home", ...screens].map(name => ({ name })) });
		dismissJob();
	};

	return {
		asTow: () => open(["NewRequest"], { asTow: true }),

		async withNewQuote() {
			try {
				await requestQuote(requestSchema.parse({ ...job, photo_urls: [] }));
				open(["NewRequest", "Quote"]);
			} catch (error) {
				const isVehicleGone = !job.vehicle_id || error.details?.field === "vehicle_id";
				if (!isVehicleGone) throw error;
				open(["NewRequest"]);
				showToast("That vehicle was deleted. Check which one needs help.", "amber");
			}
		},
	};
};
