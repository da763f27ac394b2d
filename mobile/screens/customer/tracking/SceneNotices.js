import { useNavigation } from "@react-navigation/native";
import { formatMoney } from "@towtruck/common";
import { Notice, formatCountdown } from "../../../components";
import { useCountdown } from "../../../stores/clock";

const NoShowWarning = ({ job }) => {
	const secondsLeft = useCountdown(job.no_show_from);
	const when = secondsLeft > 0 ? `In ${formatCountdown(secondsLeft)} they` : "They";
	const fee = formatMoney(job.late_cancel_fee, job.currency);
	return (
		<Notice
			tone="amber"
			title="Your driver cannot find you"
			message={`Call or message them now. ${when} may leave${job.late_cancel_fee > 0 ? `, and you pay the ${fee} cancel fee` : ""}.`}
		/>
	);
};

const ClosedDropOff = ({ job }) => {
	const navigation = useNavigation();
	return job.onward ? (
		<Notice
			title={`Going on to ${job.onward.drop_address}`}
			message="Once the driver has finished this job, you confirm the price of the next."
		/>
	) : (
		<Notice
			tone="amber"
			title="The drop-off is closed"
			message="Choose another, or tell the driver where to leave the vehicle."
			action={{
				label: "Choose another drop-off",
				kind: "main",
				onPress: () => navigation.navigate("Correction"),
			}}
		/>
	);
};

const FewSeats = ({ job: { driver, passengers } }) => (
	<Notice
		tone="amber"
		icon="people-outline"
		message={`This truck has room for ${driver.seats || "none"} of the ${passengers} who need a lift. Arrange another way for the rest.`}
	/>
);

/** Whatever the customer has to act on while the job is under way. */
export const SceneNotices = ({ job }) => (
	<>
		{job.no_show_from && <NoShowWarning job={job} />}
		{job.drop_closed_at && <ClosedDropOff job={job} />}
		{job.status !== "in_progress" && job.passengers > job.driver.seats && (
			<FewSeats job={job} />
		)}
	</>
);
