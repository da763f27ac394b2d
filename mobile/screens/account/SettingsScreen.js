import { useState } from "react";
import {
	Avatar,
	Badge,
	Chips,
	Row,
	RowGroup,
	Screen,
	Stack,
	Text,
} from "../../components";
import { useConfig } from "../../stores/config";
import { setPreferences, usePreferences } from "../../stores/preferences";
import { useProfile } from "../../stores/session";
import { CompanyFooter } from "./Company";
import { DeleteAccount } from "./settings/DeleteAccount";
import { NotificationsRow } from "./settings/NotificationsRow";
import { ProfileEditor } from "./settings/ProfileEditor";
import { SignOut } from "./settings/SignOut";

const ROLES = {
	customer: { label: "Customer", icon: "person-outline", tone: "blue" },
	driver: { label: "Driver", icon: "car-outline", tone: "green" },
};

const THEMES = [
	{ value: "system", label: "Automatic" },
	{ value: "light", label: "Light" },
	{ value: "dark", label: "Dark" },
];

const LINKS = {
	Vehicles: { title: "Vehicles", icon: "car-sport-outline", tone: "violet" },
	Cards: { title: "Payment cards", icon: "card-outline", tone: "blue" },
	History: { title: "History", icon: "time-outline", tone: "amber" },
	DriverOnboarding: {
		title: "Truck and documents",
		icon: "document-text-outline",
		tone: "violet",
	},
	Earnings: { title: "Earnings", icon: "wallet-outline", tone: "green" },
};

const screensFor = (role, takesCards) =>
	role === "driver"
		? ["DriverOnboarding", "Earnings"]
		: ["Vehicles", ...(takesCards ? ["Cards"] : []), "History"];

export const SettingsScreen = ({ navigation }) => {
	const profile = useProfile();
	const takesCards = useConfig()?.payment_methods.includes("card");
	const { theme } = usePreferences();
	const [isEditing, setIsEditing] = useState(false);
	if (!profile) return null;

	return (
		<Screen title="Settings">
			<Stack gap="sm" style={{ alignItems: "center" }}>
				<Avatar name={profile.name} size={76} />
				<Text variant="heading" isCentred>
					{profile.name}
				</Text>
				<Badge {...ROLES[profile.role]} />
			</Stack>
			{isEditing && (
				<ProfileEditor profile={profile} onClose={() => setIsEditing(false)} />
			)}
			<RowGroup>
				{!isEditing && (
					<Row
						icon="person-outline"
						title="Name and phone"
						detail={profile.phone}
						onPress={() => setIsEditing(true)}
					/>
				)}
				{screensFor(profile.role, takesCards).map(screen => (
					<Row
						key={screen}
						{...LINKS[screen]}
						onPress={() => navigation.navigate(screen)}
					/>
				))}
				<NotificationsRow />
			</RowGroup>
			<Chips
				label="Theme"
				options={THEMES}
				value={theme}
				onChange={value => setPreferences({ theme: value })}
			/>
			<SignOut />
			<DeleteAccount />
			<CompanyFooter />
		</Screen>
	);
};
