-- The company

CREATE TABLE company (
	id boolean PRIMARY KEY DEFAULT true CHECK (id), -- there is one
	version int NOT NULL,
	name text NOT NULL,
	address text,
	help_phone text,
	tax_number text,
	tax_rate_pct double precision NOT NULL,
	terms_url text,
	privacy_url text
);

ALTER TABLE tariffs ADD version int NOT NULL DEFAULT 1;

-- A job's money

ALTER TABLE jobs
	ADD card jsonb, -- its id, brand and last four digits
	ADD amount_held bigint NOT NULL DEFAULT 0,
	ADD amount_paid_late bigint NOT NULL DEFAULT 0,
	ADD paid_late_with jsonb, -- the job_id, payment_method and card that paid this job's debt
	ADD amount_refunding bigint NOT NULL DEFAULT 0,
	ADD amount_refund_refused bigint NOT NULL DEFAULT 0,
	ADD dismissed_search int, -- the failed search that an operator took off the Live page
	DROP CONSTRAINT refund_within_charge,
	ADD CONSTRAINT refund_within_charge
		CHECK (amount_refunded + amount_refunding <= amount_charged + amount_paid_late);

UPDATE jobs j SET amount_paid_late = d.amount, paid_late_with = jsonb_build_object(
	'job_id', later.id, 'payment_method', later.payment_method
)
FROM debts d LEFT JOIN (
	SELECT id, payment_method, unnest(debt_ids) AS debt_id FROM jobs
	WHERE status = 'completed' AND amount_charged > 0
) later ON later.debt_id = d.id
WHERE d.job_id = j.id AND d.status = 'paid';

-- A job has its own hold, and at most one that waits to take its place.
ALTER TABLE payments
	ADD card jsonb,
	ADD is_claimed boolean NOT NULL DEFAULT false,
	ADD confirm_url text; -- where the bank asks the customer
UPDATE payments p SET is_claimed = true FROM jobs j
WHERE j.id = p.job_id AND j.payment_method = 'card' AND p.is_open = (j.ended_at IS NULL);
UPDATE jobs j SET amount_held = p.amount FROM payments p
WHERE j.id = p.job_id AND p.status = 'authorised' AND p.is_claimed;
DROP INDEX one_open_payment_per_job;
CREATE UNIQUE INDEX one_open_payment_per_job ON payments (job_id, is_claimed) WHERE is_open;

CREATE TABLE refunds (
	id uuid PRIMARY KEY,
	seq bigserial UNIQUE,
	job_id uuid NOT NULL REFERENCES jobs,
	dispute_id uuid REFERENCES disputes,
	payment_id uuid REFERENCES payments, -- null when the company hands the money back itself
	part_of uuid REFERENCES refunds, -- the refund whose unanswered call covers this one too
	amount bigint NOT NULL CHECK (amount > 0),
	status text NOT NULL CHECK (status IN ('pending', 'made', 'refused', 'dropped')),
	created_at timestamptz NOT NULL,
	made_at timestamptz
);
CREATE INDEX ON refunds (job_id);
CREATE INDEX ON refunds (status, seq);

ALTER TABLE disputes ADD refund_status text;

-- A call without an answer and without a due_at waits for an operator.
ALTER TABLE payment_calls
	ADD refund_id uuid REFERENCES refunds,
	ADD pending_ref text, -- what to ask about, once the processor has said "not yet"
	ADD silent_since timestamptz;
CREATE INDEX ON payment_calls (seq) WHERE due_at IS NULL AND is_approved IS NULL;
-- Retries came 10 s after the first attempt, then at doubling intervals of up to 30 minutes.
UPDATE payment_calls SET silent_since = due_at - attempts * interval '30 minutes'
WHERE due_at IS NOT NULL AND attempts > 0;

-- Until now each refund came from a dispute, and counted as made from the moment it was asked.
WITH asked AS (
	SELECT *, row_number() OVER (PARTITION BY job_id, refund ORDER BY resolved_at, seq) AS nth
	FROM disputes WHERE refund > 0
), calls AS (
	SELECT c.*, p.job_id, row_number() OVER (PARTITION BY p.job_id, c.amount ORDER BY c.seq) AS nth
	FROM payment_calls c JOIN payments p ON p.id = c.payment_id WHERE c.kind = 'refund'
)
INSERT INTO refunds (id, job_id, dispute_id, payment_id, amount, status, created_at, made_at)
SELECT coalesce(c.id, d.id), d.job_id, d.id, c.payment_id, d.refund,
	CASE WHEN c.id IS NULL OR c.is_approved THEN 'made'
		WHEN c.is_approved IS NULL THEN 'pending' ELSE 'refused' END,
	d.resolved_at, CASE WHEN c.id IS NULL OR c.is_approved THEN d.resolved_at END
FROM asked d LEFT JOIN calls c ON (c.job_id, c.amount, c.nth) = (d.job_id, d.refund, d.nth)
ORDER BY d.resolved_at, d.seq;

UPDATE payment_calls SET refund_id = id WHERE id IN (SELECT id FROM refunds);
UPDATE disputes d SET refund_status = r.status FROM refunds r WHERE r.dispute_id = d.id;
UPDATE operator_actions a SET details = details || jsonb_build_object('refund_id', r.id)
FROM refunds r WHERE a.action = 'dispute' AND a.subject_id = r.job_id::text
	AND (a.details ->> 'refund')::bigint = r.amount
	AND r.created_at BETWEEN a.at AND a.at + interval '5 seconds';

-- A refund could then reach past its job's price, into the debts that were collected with it.
-- Each such part moves to the debt's own job, or it could be refunded there a second time.
WITH shares AS (
	SELECT charged_id, job_id,
		int8range((sum(amount) OVER w - amount)::bigint, (sum(amount) OVER w)::bigint) AS span
	FROM (
		SELECT id AS charged_id, id AS job_id, price AS amount, 0 AS turn FROM jobs
		WHERE amount_charged > price
		UNION ALL
		SELECT (paid_late_with ->> 'job_id')::uuid, id, amount_paid_late, seq FROM jobs
		WHERE amount_paid_late > 0
	) paid
	WINDOW w AS (PARTITION BY charged_id ORDER BY turn)
), taken AS (
	SELECT *, coalesce(sum(amount) FILTER (WHERE status <> 'refused') OVER (
		PARTITION BY job_id ORDER BY seq ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
	), 0)::bigint AS before
	FROM refunds
), parts AS (
	SELECT r.id, s.job_id, upper(span * asked) - lower(span * asked) AS amount,
		span @> before AS is_first
	FROM taken r JOIN shares s ON s.charged_id = r.job_id, int8range(before, before + amount) asked
	WHERE span && asked
), firsts AS (
	UPDATE refunds r SET job_id = p.job_id, amount = p.amount FROM parts p
	WHERE p.id = r.id AND is_first
)
INSERT INTO refunds (id, job_id, payment_id, part_of, amount, status, created_at, made_at)
SELECT gen_random_uuid(), p.job_id, payment_id, CASE WHEN status = 'pending' THEN id END,
	p.amount, status, created_at, made_at
FROM parts p JOIN refunds USING (id) WHERE NOT is_first;

UPDATE jobs SET amount_refunded = 0 WHERE amount_refunded > 0;
UPDATE jobs j SET amount_refunded = made, amount_refunding = pending, amount_refund_refused = refused
FROM (
	SELECT job_id, coalesce(sum(amount) FILTER (WHERE status = 'made'), 0) AS made,
		coalesce(sum(amount) FILTER (WHERE status = 'pending'), 0) AS pending,
		coalesce(sum(amount) FILTER (WHERE status = 'refused'), 0) AS refused
	FROM refunds GROUP BY job_id
) r WHERE r.job_id = j.id;

ALTER TABLE ledger_entries
	ADD reverses_id uuid UNIQUE REFERENCES ledger_entries,
	DROP CONSTRAINT ledger_entries_kind_check,
	ADD CONSTRAINT ledger_entries_kind_check
		CHECK (kind IN ('job', 'cancel_fee', 'debt_paid', 'payout', 'settlement', 'reversal'));
CREATE INDEX ON debts (driver_id) WHERE status IN ('open', 'collecting');

-- A job's money came in exactly when it got its ledger entry, so receipts follow the ledger.
CREATE TABLE receipts (
	number int PRIMARY KEY,
	job_id uuid NOT NULL UNIQUE REFERENCES jobs,
	paid_at timestamptz NOT NULL,
	company jsonb -- as it was then, or null if it had not been entered
);
ALTER TABLE ledger_entries ADD has_receipt boolean NOT NULL DEFAULT true;
ALTER TABLE ledger_entries ALTER has_receipt SET DEFAULT false;
CREATE INDEX ON ledger_entries (seq) WHERE job_id IS NOT NULL AND NOT has_receipt;
INSERT INTO receipts (number, job_id, paid_at)
SELECT row_number() OVER (ORDER BY seq), job_id, at FROM ledger_entries WHERE job_id IS NOT NULL;

-- Search

-- lower() knows only ASCII in the C locale, so other alphabets' capitals are listed.
CREATE OR REPLACE FUNCTION searchable(words text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN replace(replace(replace(
	translate(
		lower(regexp_replace(normalize(words, NFKD), '[\s\u0300-\u036f\u2010-\u2019.,+()/''-]', '', 'g')),
		'øØđĐðÐłŁıẞÆŒÞςΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯЂЄЅІЈЉЊЋЏҐ',
		'ooddddllißæœþσαβγδεζηθικλμνξοπρστυφχψωабвгдежзиклмнопрстуфхцчшщъыьэюяђєѕіјљњћџґ'
	),
	'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe');
UPDATE jobs SET pickup_address = pickup_address WHERE search_text ~ '[^\x01-\x7f]';
