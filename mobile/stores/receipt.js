import { SERVICES, chargeLinesOf, formatMoney } from "@towtruck/common";
import { format } from "date-fns/format";
import escapeHtml from "escape-html";
import { printPage } from "../services/printPage";

const rowsOf = pairs =>
	pairs
		.filter(([, value]) => value)
		.map(
			([label, value]) =>
				`<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`,
		)
		.join("");

const receiptFor = job => {
	const { vehicle, driver } = job;
	const money = amount => formatMoney(amount, job.currency);
	const facts = [
		["Job", job.id],
		["Date", format(job.ended_at, "d MMMM yyyy, HH:mm")],
		["Service", SERVICES[job.service].label],
		["Customer", job.customer?.name],
		["Vehicle", vehicle && `${vehicle.make} ${vehicle.model}, ${vehicle.plate}`],
		["Pickup", job.pickup_address],
		["Drop-off", job.drop_address],
		["Driver", driver && `${driver.name}, ${driver.truck_plate}`],
	];
	const amounts = [
		...chargeLinesOf(job).lines.map(({ label, amount }) => [label, money(amount)]),
		[`Paid by ${job.payment_method}`, money(job.amount_charged)],
		["Refunded", job.amount_refunded && money(job.amount_refunded)],
	];
	return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Receipt</title>
<style>
	body { margin: 40px; font: 15px/1.6 system-ui, sans-serif; }
	table { width: 100%; margin-bottom: 24px; border-top: 1px solid; }
	th { text-align: left; font-weight: 400; }
	td { text-align: right; font-weight: 600; overflow-wrap: anywhere; }
</style>
<h1>Receipt</h1><table>${rowsOf(facts)}</table><table>${rowsOf(amounts)}</table></html>`;
};

export const printReceipt = job => printPage(receiptFor(job));
