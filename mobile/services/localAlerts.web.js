export const enableAlerts = async () =>
	(await Notification.requestPermission()) === "granted";

export const showAlert = async ({ id, title, body }) => {
	if (document.hidden) new Notification(title, { body, tag: id });
};
