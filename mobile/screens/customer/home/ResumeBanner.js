import { useNavigation } from "@react-navigation/native";
import { SERVICES, STATUS_BADGES, isActive } from "@towtruck/common";
import { Row, RowGroup } from "../../../components";
import { useJob } from "../../../stores/currentJob";
import { useDraft } from "../../../stores/draft";
import { UnreadRow } from "../../account/chat/UnreadRow";

/** The way back to an open job, or to a request that was left half-way. */
export const ResumeBanner = () => {
	const navigation = useNavigation();
	const job = useJob();
	const draftService = useDraft(draft => draft.service);
	if (!job && !draftService) return null;

	const { label, icon, tone } = SERVICES[job?.service ?? draftService];
	const row = job
		? {
				title: isActive(job) ? "Active job" : "Your last job",
				detail: `${label} · ${STATUS_BADGES[job.status].label}`,
				onPress: () => navigation.navigate("Job"),
			}
		: {
				title: "Continue your request",
				detail: label,
				onPress: () => navigation.navigate("NewRequest"),
			};
	return (
		<>
			<RowGroup>
				<Row icon={icon} tone={tone} {...row} />
			</RowGroup>
			<UnreadRow />
		</>
	);
};
