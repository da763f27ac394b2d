import { Notice, useAction } from "../../components";
import { setOnline } from "../../stores/duty";
import { showError } from "../../stores/toast";

export const OtherPhoneNotice = () => {
	const { run, isBusy } = useAction(() => setOnline(true), { onError: showError });
	return (
		<Notice
			tone="amber"
			icon="phone-portrait-outline"
			title="Another phone is on duty for you"
			message="Its position is the one that counts, and this phone's is not used."
			action={{ label: "Use this phone", isBusy, onPress: run }}
		/>
	);
};
