import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Platform, ScrollView, StyleSheet, TextInput } from "react-native";
import { Dialog, Input, Screen } from "../components";
import { passTime } from "./support";

const at = (y, height) => ({ measureInWindow: give => give(0, y, 390, height) });

test("a field that the footer has risen over is scrolled back into view", async () => {
	const scrollRef = createRef();
	render(<Screen scrollRef={scrollRef} />);
	const form = screen.UNSAFE_getByType(ScrollView);
	fireEvent.scroll(form, { nativeEvent: { contentOffset: { y: 200 } } });

	jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce(at(420, 88));
	scrollRef.current.getNativeScrollRef.mockReturnValue(at(100, 330));
	fireEvent(form, "layout");
	await passTime();
	// The field ends 78 below the form, and wants a margin of 16.
	expect(scrollRef.current.scrollTo).toHaveBeenCalledWith({ y: 294 });
});

test("on Android, a dialog rises clear of the keyboard that it will hear nothing of", () => {
	render(
		<Dialog title="Who has the keys?">
			<Input label="Name" />
		</Dialog>,
	);
	// A phone's focus event bubbles, and the test library's does not.
	fireEvent(screen.getByText("Who has the keys?"), "focus");
	const { contentContainerStyle } = screen.UNSAFE_getByType(ScrollView).props;
	expect(StyleSheet.flatten(contentContainerStyle).justifyContent).toBe(
		Platform.OS === "android" ? "flex-start" : "center",
	);
});
