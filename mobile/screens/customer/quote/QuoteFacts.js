import { formatMoney, formatWait, isTow } from "@towtruck/common";
import { Badge, Inline, Notice, formatEta, formatKm } from "../../../components";

export const Timings = ({ quote }) => {
	const { service, eta_s, distance_km, duration_s } = quote;
	const hasTruck = eta_s !== null;
	return (
		<Inline gap="sm" isWrapping>
			{hasTruck && (
				<Badge tone="green" icon="time-outline" label={`Truck in ${formatWait(quote)}`} />
			)}
			{isTow(quote) && (
				<Badge
					tone="blue"
					icon="navigate-outline"
					label={`${formatKm(distance_km)} by road`}
				/>
			)}
			{service === "intercity" && (
				<Badge
					tone="violet"
					icon="flag-outline"
					label={`Delivered ${formatEta(duration_s)} after loading`}
				/>
			)}
		</Inline>
	);
};

export const QuoteNotices = ({ quote, renewal }) => (
	<>
		{quote.eta_s === null && (
			<Notice
				tone="amber"
				title="No truck is nearby right now"
				message="You can still confirm. We search for 5 minutes, and you pay nothing if nobody comes."
			/>
		)}
		{quote.is_closed_on_arrival && (
			<Notice
				tone="amber"
				icon="time-outline"
				title="The drop-off will be closed"
				message={`The map gives its hours as ${quote.drop_opening_hours}. Choose another, or agree with the driver where to leave the keys.`}
			/>
		)}
		{quote.service === "breakdown" && !isTow(quote) && (
			<Notice message="This price is for the visit. If the vehicle cannot be fixed on the spot, a tow is extra, with its own price to confirm." />
		)}
		{quote.intercity_price !== null && (
			<Notice
				tone="green"
				message={`By car carrier, this trip costs ${formatMoney(quote.intercity_price, quote.currency)}.`}
				action={{
					label: "Switch to Intercity",
					isBusy: renewal.isBusy,
					onPress: () => renewal.run("intercity"),
				}}
			/>
		)}
	</>
);
