import { Linking } from "react-native";
import { Button, Inline, Stack, Text } from "../../components/basics";
import { serverUrlOf, useConfig } from "../../stores/config";
import { showToast } from "../../stores/toast";

const open = (url, otherwise) =>
	Linking.openURL(url).catch(() => showToast(otherwise, "amber"));

/** Rings the company, if it has given a help phone. */
export const HelpButton = props => {
	const phone = useConfig()?.company?.help_phone;
	return (
		Boolean(phone) && (
			<Button
				kind="link"
				icon="call-outline"
				label={`Help: ${phone}`}
				onPress={() =>
					open(`tel:${phone.replace(/\(0\)|[^\d+]/g, "")}`, `Dial ${phone} on a phone.`)
				}
				{...props}
			/>
		)
	);
};

const PageLink = ({ label, url }) =>
	Boolean(url) && (
		<Button
			kind="link"
			isCompact
			label={label}
			onPress={() => open(serverUrlOf(url), "That page could not be opened.")}
		/>
	);

/** Who runs this service, how to reach them, and on what terms. */
export const CompanyFooter = () => {
	const company = useConfig()?.company;
	if (!company) return null;
	const { name, address, tax_number, terms_url, privacy_url } = company;
	const about = [name, address, tax_number && `Tax number ${tax_number}`].filter(Boolean);
	return (
		<Stack gap="xs">
			<HelpButton />
			{about.length > 0 && (
				<Text variant="caption" isCentred>
					{about.join("\n")}
				</Text>
			)}
			<Inline gap="sm" isWrapping style={{ justifyContent: "center" }}>
				<PageLink label="Terms" url={terms_url} />
				<PageLink label="Privacy" url={privacy_url} />
			</Inline>
		</Stack>
	);
};
