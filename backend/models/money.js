import {
	BOOLEAN,
	DATE,
	DOUBLE,
	ID,
	INTEGER,
	JSONB,
	MONEY,
	SEQ,
	TEXT,
	UUID,
	key,
} from "./columns.js";

export const Company = {
	tableName: "company",
	columns: {
		id: key(BOOLEAN),
		version: INTEGER,
		name: TEXT,
		address: TEXT,
		help_phone: TEXT,
		tax_number: TEXT,
		tax_rate_pct: DOUBLE,
		terms_url: TEXT,
		privacy_url: TEXT,
	},
};

export const Tariff = {
	tableName: "tariffs",
	columns: {
		service: key(TEXT),
		version: INTEGER,
		base_fee: MONEY,
		per_km: MONEY,
		intercity_per_km: MONEY,
		night_surcharge_pct: INTEGER,
		cancel_fee: MONEY,
		commission_pct: INTEGER,
		currency: TEXT,
	},
};

export const Payment = {
	tableName: "payments",
	columns: {
		id: ID,
		seq: SEQ,
		job_id: UUID,
		provider_ref: TEXT,
		card: JSONB,
		confirm_url: TEXT,
		status: TEXT,
		is_open: BOOLEAN,
		is_claimed: BOOLEAN,
		amount: MONEY,
		captured: MONEY,
		refunded: MONEY,
		created_at: DATE,
	},
};

export const PaymentCall = {
	tableName: "payment_calls",
	columns: {
		id: ID,
		seq: SEQ,
		payment_id: UUID,
		kind: TEXT,
		amount: MONEY,
		request: JSONB,
		attempts: INTEGER,
		refund_id: UUID,
		pending_ref: TEXT,
		silent_since: DATE,
		due_at: DATE,
		is_approved: BOOLEAN,
	},
};

export const Refund = {
	tableName: "refunds",
	columns: {
		id: ID,
		seq: SEQ,
		job_id: UUID,
		dispute_id: UUID,
		payment_id: UUID,
		part_of: UUID,
		amount: MONEY,
		status: TEXT,
		created_at: DATE,
		made_at: DATE,
	},
};

export const Receipt = {
	tableName: "receipts",
	columns: { number: key(INTEGER), job_id: UUID, paid_at: DATE, company: JSONB },
};

export const Debt = {
	tableName: "debts",
	columns: {
		id: ID,
		seq: SEQ,
		job_id: UUID,
		customer_id: UUID,
		driver_id: UUID,
		cause: TEXT,
		amount: MONEY,
		driver_share: MONEY,
		status: TEXT,
		created_at: DATE,
	},
};

export const LedgerEntry = {
	tableName: "ledger_entries",
	columns: {
		id: ID,
		seq: SEQ,
		driver_id: UUID,
		job_id: UUID,
		service: TEXT,
		kind: TEXT,
		earned: MONEY,
		cash_held: MONEY,
		reverses_id: UUID,
		amount: MONEY,
		at: DATE,
	},
};

export const UnannouncedCustomer = {
	tableName: "unannounced_customers",
	columns: {
		profile_id: key(UUID),
	},
};
