import { randomUUID } from "node:crypto";
import { CODE_LENGTH, HOUR_MS, Refusal, SECOND_MS } from "@towtruck/common";
import * as duty from "../drivers/duty.js";
import * as limits from "../operations/limits.js";
import { waitAtMost } from "../support/time.js";
import { inTransaction } from "../support/transaction.js";
import * as codes from "./codes.js";
import { assertReachable, normaliseContact } from "./contacts.js";
import * as messages from "./messages.js";
import * as profiles from "./profiles.js";
import * as sessions from "./sessions.js";

// Well inside the time that the app waits for a reply.
const GATEWAY_WAIT_MS = 8 * SECOND_MS;

const OTHER_CHANNEL = {
	email: "Sign in with your phone number; this service sends no e-mail.",
	phone: "Sign in with your e-mail address; this service sends no text messages.",
};

const notSent = ({ senders }, outcome, details) =>
	outcome === "failed"
		? new Refusal(
				"code_not_sent",
				"The code could not be sent. Check what you typed, and try again.",
				{ status: 424, field: "contact", ...details },
			)
		: new Refusal(
				"texts_paused",
				`No more text messages can be sent today.${senders.email ? " Sign in with your e-mail address." : ""}`,
				{ status: 429, field: "contact", retry_after_s: HOUR_MS / SECOND_MS },
			);

const messageWith = digits => ({
	subject: "Your sign-in code",
	text: `${digits} is your Tow Truck sign-in code. It works once, for 10 minutes.`,
});

/** Who is asking for a code, and for which contact, once both are found to be allowed. */
const admit = async (world, typed, address) => {
	const contact = normaliseContact(typed, world.settings.country);
	if (!world.senders[contact.channel]) {
		throw new Refusal("channel_unavailable", OTHER_CHANNEL[contact.channel], {
			field: "contact",
		});
	}
	const isNew = !(await profiles.findByContact(world, contact.address));
	const caller = { address, contact: contact.address, isNew };
	if (isNew) {
		assertReachable(contact);
		await limits.spend(world, "newContact", caller);
	}
	// Only the contact's owner can use this one up.
	const refusal = await limits.peek(world, "signIn", caller);
	if (refusal) throw refusal;
	return caller;
};

/**
 * Past its rate, a contact is still sent each code once. So whatever strangers have asked
 * for, the owner either gets a message now, or has one whose code works.
 */
export const sendCode = async (world, typed, address) => {
	const caller = await admit(world, typed, address);
	const length = await codes.renewTries(world, caller);
	const details = length === CODE_LENGTH ? {} : { code_length: length };
	const rate = await limits.take(
		world,
		limits.isExempt(world, caller) ? [] : ["code"],
		caller,
	);
	const isFirstOnly = Boolean(rate.refusal);
	const code = await codes.issue(world, caller.contact, { length, isFirstOnly });
	if (!code.digits) {
		throw limits.tooMany(code.expires_at - world.clock.now(), {
			message: "A code was sent a short while ago, and it still works. Use the newest.",
			has_code: true,
			...details,
		});
	}

	// The code stays live whatever the gateway says, since the message may arrive anyway.
	const sending = world.background.inTurn(randomUUID(), async () => {
		const outcome = await messages.deliver(
			world,
			caller.contact,
			messageWith(code.digits),
			caller,
		);
		if (outcome === "sent") return outcome;
		await rate.giveBack();
		if (code.isFirst) await codes.noteUnsent(world, caller.contact, length);
		return outcome;
	});
	const outcome = await waitAtMost(GATEWAY_WAIT_MS, sending);
	if (!outcome) return { ...details, is_late: true };
	if (outcome !== "sent") throw notSent(world, outcome, details);
	return world.settings.mode === "demo"
		? { ...details, demo_code: code.digits }
		: details;
};

/** Sending a right code again with the same `request_id` gives the same session. */
export const checkCode = async (world, { contact, code, request_id, role }, address) => {
	const caller = {
		address,
		contact: normaliseContact(contact, world.settings.country).address,
	};
	const right = await codes.check(world, caller, code);
	const profile = await profiles.findByContact(world, caller.contact);
	if (role && profile?.role !== role) {
		throw new Refusal(
			"forbidden",
			"That account is not an operator's. Ask whoever runs the server to add you.",
			{ status: 403 },
		);
	}

	const seed = `${right.id} ${request_id ?? randomUUID()}`;
	const tokens = await inTransaction(world, async tx => {
		if (!(await codes.use(tx, right))) return sessions.resume(tx, seed);
		const account = await profiles.accountFor(tx, caller.contact);
		const session = await sessions.start(tx, account.id, seed);
		await duty.noteSignIn(tx, account.id, session.id);
		return session.tokens;
	});
	if (!tokens) throw codes.expired();
	if (!limits.isExempt(world, caller)) await limits.take(world, ["signIn"], caller);
	return { ...tokens, profile };
};

export const signOut = (world, refreshToken) =>
	inTransaction(world, async tx => {
		const session = await sessions.end(tx, refreshToken);
		if (session) await duty.noteSignOut(tx, session);
	});
