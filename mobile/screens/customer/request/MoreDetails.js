import { QUESTIONS, describeAnswers } from "@towtruck/common";
import { useState } from "react";
import { Icon, Row, RowGroup, Stack } from "../../../components";
import { changeDraft } from "../../../stores/draft";
import { SPACE } from "../../../theme";
import { ContactFields } from "./ContactFields";
import { Questions } from "./Questions";

const summaryOf = ({ draft, questions }) =>
	[
		...describeAnswers({ service: draft.service, ...draft.answers })
			.filter(({ key }) => questions.includes(key) && QUESTIONS[key].part === "more")
			.map(({ label, value }) => `${label}: ${value}`),
		draft.contact_name && `For ${draft.contact_name}`,
	]
		.filter(Boolean)
		.join(" · ");

/** What most requests leave as it is, folded into one row. */
export const MoreDetails = ({ request, errors }) => {
	const [isUnfolded, setIsUnfolded] = useState(false);
	const isOpen = isUnfolded || Boolean(errors.contact_name ?? errors.contact_phone);
	const field = name => ({
		value: request.draft[name],
		error: errors[name],
		onChange: value => {
			setIsUnfolded(true);
			changeDraft({ [name]: value });
		},
	});
	const examples = `A ditch, a low roof, ${request.isTowing ? "passengers, " : ""}or it is for someone else`;

	return (
		<RowGroup>
			<Row
				icon="options-outline"
				tone="violet"
				title="Anything unusual?"
				detail={summaryOf(request) || examples}
				aria-expanded={isOpen}
				trailing={
					<Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} colour="quiet" />
				}
				onPress={() => setIsUnfolded(!isOpen)}
			/>
			{isOpen && (
				<Stack gap="lg" style={{ padding: SPACE.lg }}>
					<Questions part="more" request={request} errors={errors} />
					<ContactFields field={field} />
				</Stack>
			)}
		</RowGroup>
	);
};
