import { screen } from "@testing-library/react-native";
import { EVENTS } from "@towtruck/common";
import {
	BROKEN_LINK,
	aJob,
	anOffer,
	hear,
	inSeconds,
	listOf,
	passTime,
	realtime,
	server,
	tap,
} from "./support";
import { renderDriver } from "./support/driver";

const RESPOND = "POST /driver/offers/:id/response";

const offerArrives = async changes => {
	const offer = anOffer(changes);
	server.on("GET /driver/offers", listOf(offer));
	await hear(EVENTS.offer, offer);
	return offer;
};

const countdown = () => screen.queryByRole("timer")?.props["aria-label"];
const answers = () => realtime.sent.filter(({ event }) => event === EVENTS.offerResponse);

beforeEach(() => renderDriver({ online: true }));

test("the sheet shows the work and the payout, and counts 30 seconds down", async () => {
	await offerArrives();
	for (const text of ["Breakdown", "Won't start", /Toyota Yaris/, /^3\.2 km/, "€40.00"]) {
		expect(screen.getByText(text)).toBeOnTheScreen();
	}
	expect(countdown()).toBe("30 seconds left");
	await passTime(29_000);
	expect(countdown()).toBe("1 second left");
	await passTime(1000);
	expect(countdown()).toBeUndefined();
});

test.each([600, -600])(
	"the countdown is right after the phone's clock slips by %d s",
	async seconds => {
		server.clockOffsetMs = seconds * 1000;
		await offerArrives({ expires_at: inSeconds(seconds + 30) });
		await passTime(1000);
		expect(countdown()).toBe("29 seconds left");
	},
);

test("an offer made while the socket was down shows the true time left", async () => {
	realtime.drop();
	server.on("GET /driver/offers", listOf(anOffer({ expires_at: inSeconds(12) })));
	realtime.isUp = true;
	await passTime(500);
	expect(realtime.isConnected()).toBe(true);
	expect(countdown()).toBe("12 seconds left");
});

test("a late accept shows the server's reason", async () => {
	await offerArrives();
	const message = "This offer ran out before your answer arrived.";
	realtime.acknowledge = () => ({ error: { code: "offer_expired", message } });
	await tap("Accept");
	expect(screen.getByText(message)).toBeOnTheScreen();
	expect(countdown()).toBeUndefined();
});

test("with the socket down, an accept goes over HTTP and opens the job", async () => {
	await offerArrives();
	realtime.drop();
	server.on(RESPOND, {});
	server.on("GET /jobs", listOf(aJob()));
	await tap("Accept");
	expect(await screen.findByRole("button", { name: "Arrived" })).toBeOnTheScreen();
});

test("an accept that could not be sent is never sent later", async () => {
	await offerArrives();
	realtime.drop();
	server.on(RESPOND, BROKEN_LINK);
	await tap("Accept");
	expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Accept" })).toBeEnabled();

	realtime.isUp = true;
	await passTime(20_000);
	expect(server.requestsTo(RESPOND)).toHaveLength(1);
	expect(answers()).toEqual([]);
});
