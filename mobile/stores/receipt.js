import { SERVICES, formatMoney, meansName } from "@towtruck/common";
import { format } from "date-fns/format";
import escapeHtml from "escape-html";
import { api } from "../services/api";
import { printPage } from "../services/printPage";

const MOMENT = "d MMMM yyyy, HH:mm";

const rowsOf = pairs =>
	pairs
		.filter(([, value]) => value)
		.map(
			([label, value]) =>
				`<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`,
		)
		.join("");

const receiptFor = (job, receipt) => {
	const { vehicle, driver } = job;
	const { company, number, lines, total, tax, amount_refunded, amount_refunding } =
		receipt;
	const money = amount => formatMoney(amount, job.currency);
	const facts = [
		["Job", job.id],
		["Date", format(job.ended_at, MOMENT)],
		["Paid", format(receipt.paid_at, MOMENT)],
		["Paid by", meansName(receipt)],
		["Service", SERVICES[job.service].label],
		["Customer", job.customer?.name],
		["Vehicle", vehicle && `${vehicle.make} ${vehicle.model}, ${vehicle.plate}`],
		["Pickup", job.pickup_address],
		["Drop-off", job.drop_address],
		["Driver", driver && `${driver.name}, ${driver.truck_plate}`],
	];
	const charges = lines.map(({ label, amount }) => [label, money(amount)]);
	const totals = [
		["Total", money(total)],
		[`Tax included, ${company.tax_rate_pct}%`, company.tax_rate_pct && money(tax)],
		["Refunded", amount_refunded && money(amount_refunded)],
		["Refund pending", amount_refunding && money(amount_refunding)],
	];
	const issuer = [
		company.name,
		company.address,
		company.help_phone,
		company.tax_number && `Tax number ${company.tax_number}`,
	].filter(Boolean);
	return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Receipt ${number}</title>
<style>
	body { margin: 40px; font: 15px/1.6 system-ui, sans-serif; background: white; color: black; }
	p { white-space: pre-line; }
	table { width: 100%; padding: 12px 0; border-top: 1px solid; }
	th { padding-right: 24px; text-align: left; vertical-align: top; font-weight: 400; white-space: nowrap; }
	td { text-align: right; overflow-wrap: anywhere; }
	table:last-of-type tr:first-child > * { font-size: 20px; font-weight: 700; }
</style>
<h1>Receipt ${number}</h1><p>${escapeHtml(issuer.join("\n"))}</p>
${[facts, charges, totals].map(pairs => `<table>${rowsOf(pairs)}</table>`).join("")}</html>`;
};

export const printReceipt = async job =>
	printPage(receiptFor(job, await api.get(`/jobs/${job.id}/receipt`)));
