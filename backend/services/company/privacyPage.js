// The page on what is kept, for a company that has no policy of its own to link to.
import { DAY_MS } from "@towtruck/common";
import escapeHtml from "escape-html";
import { plainPage } from "../../gateways/plainPage.js";
import { PURGE_AFTER_MS } from "../accounts/deletion.js";
import { LOOSE_PHOTOS_KEPT_MS } from "../accounts/photos.js";
import { POSITIONS_KEPT_MS } from "../operations/upkeep.js";

const days = ms => `${ms / DAY_MS} days`;

const TOPICS = {
	"Your account":
		"Your name, phone number, sign-in contact and vehicles are kept until you delete the account.",
	"Your jobs":
		"The places, vehicle, note, photos, messages, rating and reports of each job are kept until you delete the account. A price that you never confirm is removed after a day.",
	Location: `A customer's location is used to set the pickup and to find trucks nearby. A driver's is sent while they are online. The way that a truck took on a job is kept for ${days(POSITIONS_KEPT_MS)}. Road speeds that are learnt from it stay, and name nobody.`,
	Photos: `Photos lose their embedded place and time when they are uploaded, but the job records where and when its driver took each of theirs. One that is not part of a job or of a driver's papers is removed after ${days(LOOSE_PHOTOS_KEPT_MS)}.`,
	"Drivers' papers":
		"The licence number, documents and portrait are kept until the driver replaces them or deletes the account.",
	Cards:
		"Card numbers go to the card processor and never reach this service. It keeps a card's brand and last four digits with each job.",
	"Who sees it":
		"The company's operators see all of this. A driver sees a customer's name and phone number during their job, and the customer sees that driver's name, photo, phone number, truck and position. Anyone with a link that the customer shares sees the truck and its progress until the job ends.",
	"Other companies":
		"Sign-in codes and job notices pass through the company's e-mail or text provider. On a phone, Google or Apple draws the map, and Firebase Crashlytics may get crash reports that carry only your account's id.",
	"Deleting your account": `Choose Settings, then Delete my account. You are signed out at once, and all of the above is erased after ${days(PURGE_AFTER_MS)}. The amounts, dates and services of jobs stay, without your name, and so does what the other person wrote in a rating or a report. Backups made before then hold the old data until the company discards them.`,
};

export const renderPrivacyPage = ({ name, address, help_phone }) =>
	plainPage(
		"What is kept, and for how long",
		`<address>${escapeHtml([name, address, help_phone].filter(Boolean).join("\n"))}</address>
		<dl>${Object.entries(TOPICS)
			.map(([topic, facts]) => `<dt>${topic}</dt><dd>${facts}</dd>`)
			.join("")}</dl>`,
	);
