import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { metresBetween } from "@towtruck/common";
import { App } from "../App";
import { phone, touchMap } from "./support";
import { reportAlertTap } from "./support/phone/alerts";
import { setAppState } from "./support/phone/lifecycle";
import { useRealBackend } from "./support/realBackend";

const JOB_LIMIT_MS = 240_000;

const press = async (name, role = "button") =>
	fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

const standAt = ({ lat, lng }) =>
	(phone.coords = { ...phone.coords, latitude: lat, longitude: lng });

const alertTitled = title =>
	waitFor(() => {
		const alert = [...phone.tray.values()].find(each => title.test(each.title));
		expect(alert).toBeDefined();
		return alert;
	});

const openAlert = alert => {
	setAppState("active");
	reportAlertTap(alert);
};

// A truck that jumped further would not be believed.
const aLittleOn = ({ lat, lng }) => ({ lat, lng: lng + 0.0005 });

describe("a whole job on the real backend", () => {
	const backend = useRealBackend();

	const signInOnNewPhone = async contact => {
		Object.assign(phone, {
			locationPermission: "undetermined",
			alertPermission: "undetermined",
		});
		render(<App />);
		fireEvent.changeText(await screen.findByLabelText("Phone number or e-mail"), contact);
		await press("Send code");
		fireEvent.changeText(await screen.findByLabelText("Code"), backend.code);
	};

	test(
		"as the customer",
		async () => {
			const { pickup, tenKmFrom: drop, threeKmAway } = backend.places;
			standAt(pickup);
			await signInOnNewPhone(await backend.ask("prepareCustomer"));
			await press(/^Transport, /);
			await screen.findByRole("button", { name: /^Pickup, .*Aldermouth/ });

			await press("Drop-off pin", "radio");
			await screen.findByRole("img", { name: "Drop-off pin" });
			const map = screen.getByTestId("map");
			touchMap(map, true);
			touchMap(map, false);
			fireEvent(map, "drag", {
				...map.props.region,
				latitude: drop.lat,
				longitude: drop.lng,
			});
			await screen.findByRole("button", { name: /^Drop-off, .*Aldermouth/ });
			await press("Get price");
			await press("Confirm");

			await backend.ask("acceptOffer");
			await backend.ask("ping", aLittleOn(threeKmAway));
			await screen.findByRole("img", { name: "Truck" });

			setAppState("background");
			await backend.ask("tap", "arrived");
			openAlert(await alertTitled(/arrived/));
			await screen.findByText("Your truck has arrived");

			await backend.ask("tap", "in_progress");
			await backend.ask("tap", "completed", { cash_collected: true });
			await press("4 stars", "radio");
			await press("Send rating");
			await screen.findByText("What do you need?");

			const job = await backend.ask("readJob");
			expect(job).toMatchObject({ status: "completed", rating: { stars: 4 } });
			expect(
				metresBetween(pickup, { lat: job.pickup_lat, lng: job.pickup_lng }),
			).toBeLessThan(5);
			expect(metresBetween(drop, { lat: job.drop_lat, lng: job.drop_lng })).toBeLessThan(
				5,
			);
			expect(phone.dialogs.sort()).toEqual(["location", "notifications"]);
		},
		JOB_LIMIT_MS,
	);

	test(
		"as the driver",
		async () => {
			const { pickup } = backend.places;
			standAt(aLittleOn(pickup));
			await signInOnNewPhone(await backend.ask("prepareDriver"));
			await press(/^Go online/, "switch");
			await waitFor(() => expect(phone.locationTask).not.toBeNull());

			setAppState("background");
			const { price } = await backend.ask("request");
			openAlert(await alertTitled(/^New offer/));
			await waitFor(() => expect(phone.isRinging).toBe(true));
			await press("Accept");
			await screen.findByRole("button", { name: "Arrived" });
			expect(phone.isRinging).toBe(false);

			// The driver follows the navigation app, and Android allows no job at all.
			phone.jobRationMs = 0;
			setAppState("background");
			standAt(pickup);
			await backend.ask("hearPing", pickup);
			setAppState("active");

			for (const step of ["Arrived", "Working", "Done", "Cash collected"])
				await press(step);
			await screen.findByRole("heading", { name: "Job complete" });
			await waitFor(async () =>
				expect(await backend.ask("readJob")).toMatchObject({
					status: "completed",
					amount_charged: price,
				}),
			);
			expect(phone.dialogs.sort()).toEqual(["location", "notifications"]);
		},
		JOB_LIMIT_MS,
	);
});
