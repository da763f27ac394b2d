/** Stores a call to the processor, in the transaction that makes it necessary. */
export const createPaymentCalls = ({ db, clock, signals }) => ({
	enqueue(payment, kind, amount, request = { reference: payment.provider_ref }) {
		db.afterCommit(() => signals.emit("pay"));
		return db.PaymentCall.insert({
			payment_id: payment.id,
			kind,
			amount,
			request,
			due_at: clock.now(),
		});
	},
});
