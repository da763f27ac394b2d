import { profileSchema } from "@towtruck/common";
import { Button, Card, ErrorNotice, Input, useForm } from "../../../components";
import { saveProfile } from "../../../stores/session";

export const ProfileEditor = ({ profile: { name, phone }, onClose }) => {
	const form = useForm({
		schema: profileSchema,
		initial: { name, phone },
		onSubmit: values => saveProfile(values).then(onClose),
	});
	return (
		<Card>
			<Input label="Name" autoComplete="name" {...form.field("name")} />
			<Input
				label="Phone number"
				inputMode="tel"
				autoComplete="tel"
				{...form.field("phone")}
			/>
			<ErrorNotice error={form.error} />
			<Button label="Save" isBusy={form.isBusy} onPress={form.submit} />
			<Button label="Cancel" kind="link" onPress={onClose} />
		</Card>
	);
};
