import {
	pickupOf,
	FREE_CANCEL_MS,
	MINUTE_MS,
	SERVICES,
	chargeLinesOf,
	formatMoney,
} from "@towtruck/common";
import { useEffect } from "react";
import {
	Card,
	ErrorNotice,
	PriceLines,
	Screen,
	Stops,
	Text,
	useAction,
} from "../../components";
import { TripMap } from "../../components/map";
import { noteQuoteShown, renewQuote, useQuote } from "../../stores/quote";
import { FarPickupNotice } from "./FarPickupNotice";
import { ConfirmFooter } from "./quote/ConfirmFooter";
import { PaymentChoice, usePayment } from "./quote/PaymentChoice";
import { QuoteNotices, Timings } from "./quote/QuoteFacts";

const cancellationTerms = ({ late_cancel_fee, currency }) =>
	late_cancel_fee > 0
		? `Cancelling is free until ${FREE_CANCEL_MS / MINUTE_MS} minutes after a driver accepts. After that it costs ${formatMoney(late_cancel_fee, currency)}.`
		: "Cancelling is free until the work begins.";

const QuoteView = ({ quote }) => {
	const payment = usePayment();
	const renewal = useAction(renewQuote);
	return (
		<Screen
			title="Your fixed price"
			subtitle={SERVICES[quote.service].label}
			footer={
				<>
					<ErrorNotice error={renewal.error} />
					<ConfirmFooter
						key={quote.id}
						quote={quote}
						payment={payment}
						renewal={renewal}
					/>
				</>
			}
		>
			<Card>
				<Stops work={quote} />
			</Card>
			<FarPickupNotice pickup={pickupOf(quote)} />
			<Card>
				<PriceLines {...chargeLinesOf(quote)} currency={quote.currency} />
				<Timings quote={quote} />
			</Card>
			<QuoteNotices quote={quote} renewal={renewal} />
			<PaymentChoice payment={payment} />
			<TripMap job={quote} height={150} />
			<Text variant="caption">{cancellationTerms(quote)}</Text>
		</Screen>
	);
};

/** The quote is gone a moment before this screen is, once it has become a job. */
export const QuoteScreen = ({ navigation }) => {
	const quote = useQuote(state => state.quote);
	useEffect(() => {
		noteQuoteShown(quote);
		return navigation.addListener("beforeRemove", () => noteQuoteShown(null));
	}, [navigation, quote]);
	return quote && <QuoteView quote={quote} />;
};
