import { useState } from "react";
import {
	Button,
	Card,
	CodeInput,
	ErrorNotice,
	Inline,
	Notice,
	Stack,
	Text,
	useAction,
} from "../../../components/basics";
import { isRetryable } from "../../../stores/connection";
import { requestCode, verifyCode } from "../../../stores/signIn";
import { showToast } from "../../../stores/toast";

export const CodeCard = ({ step: { contact, code_length, notice }, onBack }) => {
	const [code, setCode] = useState("");
	// A refused code is cleared for the next try. One that never got through is kept.
	const verifying = useAction(verifyCode, {
		onError: error => isRetryable(error) || setCode(""),
	});
	const isRefused = verifying.error && !isRetryable(verifying.error);

	const handleChange = digits => {
		setCode(digits);
		verifying.clearError();
		if (digits.length === code_length) verifying.run(digits);
	};

	const resending = useAction(async () => {
		const isSent = await requestCode(contact);
		handleChange("");
		if (isSent) showToast("The code is on its way.");
	});

	return (
		<Card>
			<Stack gap="xs">
				<Text variant="heading">Enter your code</Text>
				<Text colour="quiet">Sent to {contact}</Text>
			</Stack>
			{notice && <Notice message={notice} />}
			<CodeInput
				length={code_length}
				value={code}
				onChange={handleChange}
				error={isRefused && verifying.error.message}
			/>
			{!isRefused && (
				<ErrorNotice error={verifying.error} onRetry={() => verifying.run(code)} />
			)}
			<ErrorNotice error={resending.error} />
			<Inline isSpread isWrapping gap="xs">
				<Button label="Back" kind="link" isCompact onPress={onBack} />
				<Button
					label="Resend code"
					kind="link"
					isCompact
					isBusy={resending.isBusy || verifying.isBusy}
					onPress={resending.run}
				/>
			</Inline>
		</Card>
	);
};
