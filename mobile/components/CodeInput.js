import { CODE_LENGTH } from "@towtruck/common";
import { StyleSheet, TextInput, View } from "react-native";
import OtpTextInput from "react-native-otp-textinput";
import { RADIUS, SIZE, SPACE, useTheme } from "../theme";
import { Field } from "./Field";
import { Input } from "./Input";

const digitsOf = text => text.normalize("NFKC").replace(/\D/g, "");

/** The boxes cannot take a paste or an autofill, so one clear field lies over all six. */
const Boxes = ({ value, onChange, error, ...props }) => {
	const { colours, ink, scheme } = useTheme();
	const edges = Array.from({ length: CODE_LENGTH }, (_, index) =>
		ink((error && "red") || (index === value.length ? "action" : "outline")),
	);
	return (
		<Field label="Code" error={error}>
			<View>
				<View aria-hidden>
					<OtpTextInput
						key={value}
						defaultValue={value}
						inputCount={CODE_LENGTH}
						tintColor={edges}
						offTintColor={edges}
						editable={false}
						tabIndex={-1}
						containerStyle={styles.boxes}
						textInputStyle={[
							styles.box,
							{ backgroundColor: colours.input, color: colours.text },
						]}
					/>
				</View>
				<TextInput
					aria-label="Code"
					value={value}
					onChangeText={onChange}
					keyboardAppearance={scheme}
					caretHidden
					{...props}
					style={[StyleSheet.absoluteFill, styles.field]}
				/>
			</View>
		</Field>
	);
};

/** A code longer than usual gets a plain field, since its boxes would not fit a phone. */
export const CodeInput = ({ length, onChange, ...props }) => {
	const field = {
		inputMode: "numeric",
		autoComplete: "one-time-code",
		autoFocus: true,
		onChange: text => onChange(digitsOf(text).slice(0, length)),
		...props,
	};
	if (length === CODE_LENGTH) return <Boxes {...field} />;
	const hint = `After many wrong tries, this code has ${length} digits.`;
	return <Input label="Code" hint={hint} {...field} />;
};

const styles = StyleSheet.create({
	boxes: { gap: SPACE.sm },
	box: {
		flex: 1,
		minWidth: 0,
		height: "auto",
		minHeight: SIZE.control,
		margin: 0,
		borderWidth: 1.5,
		borderBottomWidth: 1.5,
		borderRadius: RADIUS.tile,
		fontWeight: "800",
	},
	// iOS sends no touches to a view that is wholly transparent.
	field: { opacity: 0.02, color: "transparent", fontSize: 16 },
});
