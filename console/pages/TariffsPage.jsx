import {
	DEFAULT_COMMISSION_PCT,
	INTERCITY_MIN_KM,
	SERVICES,
	SERVICE_NAMES,
	TARIFF_AMOUNTS,
	amountText,
	checkForm,
	payoutOf,
	priceFor,
	tariffFormSchema,
} from "@towtruck/common";
import { Badge } from "../components/Badge";
import { Button } from "../components/Button";
import { Failure, Field } from "../components/Fields";
import { Card, Page } from "../components/Page";
import { Loaded } from "../components/States";
import { showToast } from "../components/Toast";
import forms from "../css/Form.module.css";
import { useConfig, useMoney, useRecord } from "../hooks/queries";
import { useVersionedForm } from "../hooks/useVersionedForm";
import { call } from "../services/api";

const TOWN_TOW_KM = 10;
const PERCENTAGES = {
	night_surcharge_pct: "Night surcharge",
	commission_pct: "Commission",
};

/** The amounts that bear on this service's price. */
const amountsOf = service => {
	const { dropOff, rate } = SERVICES[service];
	return ["base_fee", ...(dropOff === "none" ? [] : [rate]), "cancel_fee"];
};

const typedOf = (service, tariff, currency) => {
	const blank = field => (amountsOf(service).includes(field) ? "" : "0");
	return Object.fromEntries([
		...Object.keys(TARIFF_AMOUNTS).map(field => [
			field,
			tariff ? amountText(tariff[field], currency) : blank(field),
		]),
		["night_surcharge_pct", String(tariff?.night_surcharge_pct ?? "")],
		["commission_pct", String(tariff?.commission_pct ?? DEFAULT_COMMISSION_PCT)],
		["currency", currency],
		["reason", ""],
	]);
};

const Example = ({ service, rates }) => {
	const money = useMoney();
	if (!rates) return "Fill in every figure to see an example price.";
	const distanceKm = service === "intercity" ? 2 * INTERCITY_MIN_KM : TOWN_TOW_KM;
	const [day, night] = [false, true].map(
		isAtNight => priceFor({ tariff: { ...rates, service }, distanceKm, isAtNight }).price,
	);
	return (
		<>
			{SERVICES[service].dropOff === "none" ? "A call-out" : `A ${distanceKm} km tow`}{" "}
			costs <strong>{money(day)}</strong> by day and <strong>{money(night)}</strong> at
			night. By day the driver gets {money(payoutOf(day, rates.commission_pct))}.
		</>
	);
};

const TariffForm = ({ service, tariff }) => {
	const { currency } = useConfig();
	const { label } = SERVICES[service];
	const schema = tariffFormSchema(currency);
	const form = useVersionedForm({
		schema,
		version: tariff?.version ?? 0,
		initial: typedOf(service, tariff, currency),
		send: data => call("PUT", `/operator/tariffs/${service}`, { data }),
		onDone: () => showToast(`${label} tariff saved.`),
	});
	return (
		<Card
			title={label}
			actions={
				!tariff && (
					<Badge
						label="Not offered until it has a tariff"
						tone="amber"
						icon="alert-circle-outline"
					/>
				)
			}
		>
			<form className={forms.form} onSubmit={form.handleSubmit}>
				<div className={forms.grid}>
					{amountsOf(service).map(field => (
						<Field
							key={field}
							label={`${TARIFF_AMOUNTS[field]} (${currency})`}
							inputMode="decimal"
							{...form.field(field)}
						/>
					))}
					{Object.entries(PERCENTAGES).map(([field, name]) => (
						<Field
							key={field}
							label={`${name} (%)`}
							inputMode="numeric"
							{...form.field(field)}
						/>
					))}
				</div>
				<output className={forms.example}>
					<Example
						service={service}
						rates={checkForm(schema.omit({ reason: true }), form.values).values}
					/>
				</output>
				{form.isDirty && (
					<div className={forms.save}>
						<Field label="Reason" {...form.field("reason")} />
						<Button onClick={form.discard}>Discard</Button>
						<Button type="submit" kind="primary" isBusy={form.isBusy}>
							Save
						</Button>
					</div>
				)}
				<Failure>{form.error?.message}</Failure>
			</form>
		</Card>
	);
};

export const TariffsPage = () => (
	<Page title="Tariffs">
		<small>
			A change applies to new quotes. Open quotes and confirmed jobs keep their price.
		</small>
		<Loaded query={useRecord("/operator/tariffs")}>
			{({ items }) =>
				SERVICE_NAMES.map(service => (
					<TariffForm
						key={service}
						service={service}
						tariff={items.find(tariff => tariff.service === service)}
					/>
				))
			}
		</Loaded>
	</Page>
);
