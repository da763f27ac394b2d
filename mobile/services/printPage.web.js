const FRAME_TITLE = "Page to print";

// On the web, expo-print ignores the page that it is given and prints the app.
export const printPage = async html => {
	document.querySelector(`iframe[title="${FRAME_TITLE}"]`)?.remove();
	const frame = Object.assign(document.createElement("iframe"), {
		title: FRAME_TITLE,
		hidden: true,
		srcdoc: html,
		onload: () => frame.contentWindow.print(),
	});
	document.body.append(frame);
};
