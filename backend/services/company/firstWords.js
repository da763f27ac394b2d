import escapeHtml from "escape-html";
import { THEME_CSS } from "../../gateways/plainPage.js";
import * as company from "./company.js";

const ROOT = '<div id="root">';

const STYLE = `<style>${THEME_CSS}
	#first { flex: 1; display: grid; place-content: center; gap: 12px; padding: 24px; text-align: center; font: 15px/1.4 system-ui; background: var(--page); color: var(--text); overflow-wrap: anywhere; }
	#first h1, #first p { margin: 0; }
	#first a { padding: 14px 20px; border-radius: 16px; background: var(--card); color: var(--blue); font-weight: 700; text-decoration: none; }
</style>`;

const callLink = (label, phone) =>
	phone
		? `<a href="tel:${phone.replace(/\(0\)|[^\d+]/g, "")}">${label}: ${escapeHtml(phone)}</a>`
		: "";

/** Puts into the app's HTML who to ring, for someone whose signal is too weak to load the rest. */
export const addTo = async (world, html) => {
	// The emergency number must show even when the database is down.
	const { name, help_phone } = await company.readPublic(world).catch(() => ({}));
	const words = `${STYLE}<main id="first">
		<h1>${escapeHtml(name || "Tow Truck")}</h1>
		<p role="status">Loading the app…</p>
		${callLink("Call for a truck", help_phone)}
		${callLink("If anyone is in danger, call", world.settings.emergencyNumber)}
	</main>`;
	return html.replace(ROOT, () => ROOT + words);
};
