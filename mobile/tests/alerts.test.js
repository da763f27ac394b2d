import { screen } from "@testing-library/react-native";
import { EVENTS } from "@towtruck/common";
import { BackHandler, Platform } from "react-native";
import {
	CUSTOMER,
	DRIVER,
	aJob,
	anOffer,
	hear,
	inSeconds,
	leaveApp,
	listOf,
	passTime,
	phone,
	pressBack,
	realtime,
	renderApp,
	returnToApp,
	server,
	tap,
	tapAlert,
} from "./support";
import { renderDriver } from "./support/driver";

const testOnAndroid = Platform.OS === "android" ? test : () => {};
const isVibrating = () => phone.vibratesUntil > Date.now();

const sendOffer = async () => {
	const offer = anOffer();
	server.on("GET /driver/offers", () =>
		Date.parse(offer.expires_at) > Date.now() ? listOf(offer) : listOf(),
	);
	await hear(EVENTS.offer, offer);
};

test("an offer rings and vibrates until it runs out, even with notifications refused", async () => {
	phone.alertPermission = "denied";
	await renderDriver({ online: true });
	await sendOffer();
	await passTime(29_000);
	expect([phone.isRinging, isVibrating()]).toEqual([true, true]);
	await passTime(1000);
	expect([phone.isRinging, isVibrating()]).toEqual([false, false]);
});

test("an answer ends the ringing, and takes the alert away", async () => {
	await renderDriver({ online: true });
	await sendOffer();
	await tap("Decline");
	expect([phone.isRinging, isVibrating(), phone.tray.size]).toEqual([false, false, 0]);
});

test("behind another app an offer's alert breaks through, and a tap hands over to the sheet", async () => {
	await renderDriver({ online: true });
	await leaveApp();
	await sendOffer();
	const [alert] = phone.tray.values();
	expect(alert).toMatchObject({ sound: "offer.wav", interruptionLevel: "timeSensitive" });
	expect(alert.channel?.sound).toBe(Platform.select({ android: "offer.wav" }));
	expect(phone.isRinging).toBe(false);

	await tapAlert(alert);
	expect([phone.isRinging, phone.tray.size]).toEqual([true, 0]);
	expect(screen.getByRole("button", { name: "Accept" })).toBeOnTheScreen();
});

test("an expired offer's alert goes, with no word from the server and the timers stopped", async () => {
	await renderDriver({ online: true });
	phone.jobRationMs = 0;
	await leaveApp();
	await sendOffer();
	realtime.drop();
	await passTime(25_000);
	expect(phone.tray.size).toBe(1);
	await passTime(10_000);
	expect(phone.tray.size).toBe(0);
});

testOnAndroid("Back leaves the app, but not while an offer is open", async () => {
	const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation(() => {});
	await renderDriver({ online: true });
	await sendOffer();
	await pressBack();
	expect(exitApp).not.toHaveBeenCalled();
	await tap("Decline");
	await pressBack();
	expect(exitApp).toHaveBeenCalled();
});

testOnAndroid("a driver is told when Do Not Disturb would silence offers", async () => {
	phone.isDoNotDisturbOn = true;
	await renderDriver({ online: true });
	await tap("Open the notification settings");
	await leaveApp();
	phone.channels.offers.bypassDnd = true;
	await returnToApp();
	expect(screen.queryByText("Offers may be silent")).toBeNull();
});

test("a refused permission shows on Driver home and in Settings, until it is given", async () => {
	Object.assign(phone, { alertPermission: "undetermined", alertAnswer: "denied" });
	await renderDriver({ online: true });
	await passTime(2000);
	expect(screen.getByText("Notifications are off")).toBeOnTheScreen();

	await tap("Settings");
	const row = () => screen.getByRole("switch", { name: /^Notifications/ });
	expect(row()).not.toBeChecked();
	await tap(/^Notifications, Blocked/, "switch");
	expect(phone.settingsOpened).toBe(1);

	await leaveApp();
	phone.alertPermission = "granted";
	await returnToApp();
	expect(row()).toBeChecked();
	expect(phone.dialogs).toEqual(["notifications"]);
});

test("a tap on a message opens the chat, and one on the arrival leaves it", async () => {
	server.on("GET /jobs/:id/messages", listOf());
	await renderApp({ profile: CUSTOMER, job: aJob() });
	await leaveApp();
	const body = "I am at the gate";
	const message = {
		id: "1",
		job_id: aJob().id,
		sender_id: DRIVER.id,
		body,
		at: inSeconds(0),
	};
	await hear(EVENTS.message, message);
	await tapAlert(phone.alerts.at(-1));
	expect(await screen.findByRole("button", { name: "Send" })).toBeOnTheScreen();

	await hear(EVENTS.jobStatus, aJob({ status: "arrived", version: 5 }));
	await tapAlert(phone.alerts.at(-1));
	expect(screen.queryByRole("button", { name: "Send" })).toBeNull();
	expect(screen.getByText("Your truck has arrived")).toBeOnTheScreen();
});
