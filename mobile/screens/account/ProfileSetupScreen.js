import { profileSchema } from "@towtruck/common";
import {
	Button,
	Card,
	Chips,
	ErrorNotice,
	Input,
	Screen,
	useForm,
} from "../../components";
import { saveProfile, signOut, useSession } from "../../stores/session";

const ROLES = [
	{ value: "customer", label: "Get roadside help", icon: "car-outline" },
	{ value: "driver", label: "Drive a tow truck", icon: "construct-outline" },
];

export const ProfileSetupScreen = () => {
	const contact = useSession(state => state.contact) ?? "";
	const form = useForm({
		schema: profileSchema,
		initial: { name: "", phone: contact.includes("@") ? "" : contact, role: "customer" },
		onSubmit: saveProfile,
	});
	return (
		<Screen
			title="Set up your profile"
			subtitle={contact}
			onBack={signOut}
			footer={
				<>
					<ErrorNotice error={form.error} />
					<Button label="Save profile" isBusy={form.isBusy} onPress={form.submit} />
				</>
			}
		>
			<Card>
				<Input
					label="Name"
					icon="person-outline"
					autoComplete="name"
					autoCapitalize="words"
					{...form.field("name")}
				/>
				<Input
					label="Phone number"
					icon="call-outline"
					inputMode="tel"
					autoComplete="tel"
					onSubmitEditing={form.submit}
					{...form.field("phone")}
				/>
			</Card>
			<Card>
				<Chips
					label="I am here to"
					hint="This cannot be changed later."
					options={ROLES}
					{...form.field("role")}
				/>
			</Card>
		</Screen>
	);
};
