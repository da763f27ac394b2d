-- Every paged table has a `seq`, which orders it and serves as the cursor.

-- Text as an operator searches it: without case, accents, spaces or punctuation.
CREATE FUNCTION searchable(words text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN translate(
	lower(regexp_replace(normalize(words, NFKD), '[\s\u0300-\u036f\u2010-\u2019.,+()/''-]', '', 'g')),
	'øØđĐðÐłŁı', 'ooddddlli'
);

CREATE TABLE installation (
	name text PRIMARY KEY,
	value text NOT NULL
);

-- Accounts

CREATE TABLE accounts (
	id uuid PRIMARY KEY,
	contact text UNIQUE, -- null once the owner asks for deletion
	created_at timestamptz NOT NULL
);

CREATE TABLE sign_in_codes (
	contact text PRIMARY KEY,
	code_hash text NOT NULL,
	tries_left int NOT NULL,
	expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
	id uuid PRIMARY KEY,
	account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
	token_hash text NOT NULL UNIQUE,
	previous_hash text UNIQUE,
	expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);

CREATE TABLE profiles (
	id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
	role text NOT NULL CHECK (role IN ('customer', 'driver', 'operator')),
	name text NOT NULL,
	phone text,
	created_at timestamptz NOT NULL,
	deleted_at timestamptz
);

CREATE TABLE deletion_requests (
	id uuid PRIMARY KEY,
	seq bigserial UNIQUE,
	profile_id uuid NOT NULL UNIQUE,
	requested_at timestamptz NOT NULL,
	status text NOT NULL CHECK (status IN ('open', 'done'))
);

CREATE TABLE photos (
	id uuid PRIMARY KEY,
	owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
	jpeg bytea NOT NULL,
	created_at timestamptz NOT NULL
);
CREATE INDEX ON photos (owner_id);

CREATE TABLE vehicles (
	id uuid PRIMARY KEY,
	seq bigserial,
	owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
	make text NOT NULL,
	model text NOT NULL,
	year int NOT NULL,
	plate text NOT NULL,
	type text NOT NULL CHECK (type IN ('car', 'suv', 'van', 'motorbike')),
	drivable boolean NOT NULL,
	needs_flatbed boolean NOT NULL,
	created_at timestamptz NOT NULL
);
CREATE INDEX ON vehicles (owner_id);

-- Drivers

CREATE TABLE driver_accounts (
	profile_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
	seq bigserial UNIQUE,
	version int NOT NULL DEFAULT 1,
	verification text NOT NULL
		CHECK (verification IN ('pending', 'approved', 'rejected', 'suspended')),
	verification_reason text,
	licence_number text NOT NULL,
	truck_type text NOT NULL
		CHECK (truck_type IN ('flatbed', 'wheel_lift', 'carrier', 'service_van')),
	truck_plate text NOT NULL,
	truck_model text NOT NULL,
	services_offered text[] NOT NULL,
	portrait_url text NOT NULL,
	doc_photo_urls text[] NOT NULL,
	rating_avg numeric(2, 1),
	rating_count int NOT NULL DEFAULT 0,
	online boolean NOT NULL DEFAULT false,
	offline_reason text,
	missed_offers int NOT NULL DEFAULT 0,
	job_id uuid, -- the one job that the driver is being offered or is doing
	last_lat double precision,
	last_lng double precision,
	last_heading int,
	last_ping_at timestamptz,
	last_seen timestamptz,
	changed_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
	CONSTRAINT online_only_when_approved CHECK (NOT online OR verification = 'approved')
);
CREATE INDEX ON driver_accounts (changed_xid);

-- Lets each process read just the drivers that changed since it last looked.
CREATE FUNCTION stamp_change() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
	NEW.changed_xid = pg_current_xact_id();
	RETURN NEW;
END
$body$;
CREATE TRIGGER stamp_change BEFORE INSERT OR UPDATE ON driver_accounts
	FOR EACH ROW EXECUTE FUNCTION stamp_change();

-- Jobs

CREATE TABLE tariffs (
	service text PRIMARY KEY,
	base_fee bigint NOT NULL,
	per_km bigint NOT NULL,
	intercity_per_km bigint NOT NULL,
	night_surcharge_pct int NOT NULL,
	cancel_fee bigint NOT NULL,
	commission_pct int NOT NULL,
	currency char(3) NOT NULL
);

CREATE TABLE jobs (
	id uuid PRIMARY KEY,
	seq bigserial UNIQUE,
	version int NOT NULL DEFAULT 1,
	status text NOT NULL CHECK (status IN (
		'quoted', 'searching', 'assigned', 'en_route', 'arrived', 'in_progress',
		'completed', 'cancelled', 'no_driver'
	)),
	timeline jsonb NOT NULL DEFAULT '[]',
	request_id uuid,
	customer_id uuid REFERENCES profiles ON DELETE SET NULL,
	driver_id uuid REFERENCES profiles ON DELETE SET NULL,
	vehicle_id uuid,
	-- The people and the vehicle as they were, whatever is edited later.
	customer jsonb,
	driver jsonb,
	vehicle jsonb,

	service text NOT NULL
		CHECK (service IN ('breakdown', 'accident_tow', 'transport', 'intercity', 'roadside')),
	roadside_kind text CHECK (roadside_kind IN ('fuel', 'tyre', 'battery')),
	fuel_kind text,
	has_spare boolean,
	problem text,
	anyone_hurt boolean,
	wheels_roll boolean,
	unsafe_location boolean NOT NULL,
	note text,
	photo_urls text[] NOT NULL DEFAULT '{}',
	pickup_photo_urls text[] NOT NULL DEFAULT '{}',
	drop_photo_urls text[] NOT NULL DEFAULT '{}',

	pickup_lat double precision,
	pickup_lng double precision,
	pickup_heading int,
	pickup_address text,
	drop_lat double precision,
	drop_lng double precision,
	drop_address text,
	distance_km numeric(6, 1) NOT NULL,
	duration_s int NOT NULL,
	polyline text,
	eta_s int,

	price bigint NOT NULL,
	price_lines jsonb NOT NULL,
	currency char(3) NOT NULL,
	commission_pct int NOT NULL,
	late_cancel_fee bigint NOT NULL,
	intercity_price bigint,
	debt_ids uuid[] NOT NULL DEFAULT '{}',
	amount_owed bigint NOT NULL DEFAULT 0,
	payment_method text CHECK (payment_method IN ('card', 'cash')),
	cash_collected boolean,
	amount_charged bigint NOT NULL DEFAULT 0,
	amount_unpaid bigint NOT NULL DEFAULT 0,
	is_debt_closed boolean NOT NULL DEFAULT false,
	amount_refunded bigint NOT NULL DEFAULT 0,
	cancel_fee bigint NOT NULL DEFAULT 0,
	cancelled_by text CHECK (cancelled_by IN ('customer', 'operator')),
	needs_tow boolean NOT NULL DEFAULT false,

	search_number int NOT NULL DEFAULT 0,
	search_started_at timestamptz,
	search_radius_km int,
	barred_driver_ids uuid[] NOT NULL DEFAULT '{}',
	due_at timestamptz, -- when matching must next look at this job

	created_at timestamptz NOT NULL,
	expires_at timestamptz NOT NULL,
	confirmed_at timestamptz,
	assigned_at timestamptz,
	completed_at timestamptz,
	ended_at timestamptz,

	search_text text GENERATED ALWAYS AS (searchable(
		coalesce(customer ->> 'name', '') || '|' || coalesce(customer ->> 'phone', '') || '|'
		|| coalesce(vehicle ->> 'plate', '') || '|' || coalesce(driver ->> 'name', '') || '|'
		|| coalesce(driver ->> 'truck_plate', '') || '|'
		|| coalesce(pickup_address, '') || '|' || coalesce(drop_address, '')
	)) STORED,

	CONSTRAINT search_has_a_deadline CHECK ((status = 'searching') = (due_at IS NOT NULL)),
	CONSTRAINT driven_job_has_a_driver CHECK (
		driver_id IS NOT NULL
		OR status NOT IN ('assigned', 'en_route', 'arrived', 'in_progress')
	),
	CONSTRAINT refund_within_charge CHECK (amount_refunded <= amount_charged)
);
CREATE UNIQUE INDEX one_active_job_per_customer ON jobs (customer_id)
	WHERE status IN ('searching', 'assigned', 'en_route', 'arrived', 'in_progress');
CREATE UNIQUE INDEX one_active_job_per_driver ON jobs (driver_id)
	WHERE status IN ('assigned', 'en_route', 'arrived', 'in_progress');
CREATE UNIQUE INDEX one_quote_per_request ON jobs (customer_id, request_id)
	WHERE request_id IS NOT NULL;
CREATE INDEX ON jobs (customer_id, seq);
CREATE INDEX ON jobs (driver_id, seq) WHERE driver_id IS NOT NULL;
CREATE INDEX ON jobs (due_at) WHERE due_at IS NOT NULL;
CREATE INDEX ON jobs (created_at) WHERE status = 'quoted';
CREATE INDEX ON jobs (ended_at) WHERE status = 'no_driver';
CREATE INDEX ON jobs (status, seq);
-- Only ended jobs are indexed for search, so that each pays for it once and not at every move.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX ended_jobs_by_text ON jobs USING gin (search_text gin_trgm_ops)
	WITH (fastupdate = off) WHERE status IN ('completed', 'cancelled', 'no_driver');

CREATE TABLE offers (
	id uuid PRIMARY KEY,
	seq bigserial,
	job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
	driver_id uuid REFERENCES profiles ON DELETE SET NULL,
	search_number int NOT NULL,
	response text NOT NULL CHECK (response IN ('pending', 'accepted', 'declined', 'expired')),
	is_withdrawn boolean NOT NULL DEFAULT false,
	is_fetched boolean NOT NULL DEFAULT false,
	eta_s int NOT NULL,
	pickup_distance_km numeric(6, 1) NOT NULL,
	polyline text,
	considered jsonb NOT NULL,
	sent_at timestamptz NOT NULL,
	expires_at timestamptz NOT NULL,
	answered_at timestamptz
);
CREATE UNIQUE INDEX one_pending_offer_per_job ON offers (job_id) WHERE response = 'pending';
CREATE UNIQUE INDEX one_pending_offer_per_driver ON offers (driver_id)
	WHERE response = 'pending';
CREATE INDEX ON offers (job_id);

CREATE TABLE location_pings (
	job_id uuid NOT NULL,
	driver_id uuid NOT NULL,
	lat double precision NOT NULL,
	lng double precision NOT NULL,
	heading int,
	at timestamptz NOT NULL
);
CREATE INDEX ON location_pings (job_id);
CREATE INDEX ON location_pings USING brin (at);

CREATE TABLE messages (
	id uuid PRIMARY KEY,
	seq bigserial,
	job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
	driver_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE, -- whose chat it is
	sender_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
	body text NOT NULL CHECK (char_length(body) <= 500),
	at timestamptz NOT NULL
);
CREATE INDEX ON messages (job_id, seq);

CREATE TABLE ratings (
	job_id uuid PRIMARY KEY REFERENCES jobs ON DELETE CASCADE,
	driver_id uuid REFERENCES profiles ON DELETE SET NULL,
	stars int NOT NULL CHECK (stars BETWEEN 1 AND 5),
	comment text CHECK (char_length(comment) <= 300),
	at timestamptz NOT NULL
);
CREATE INDEX ON ratings (driver_id);

CREATE TABLE disputes (
	id uuid PRIMARY KEY,
	seq bigserial UNIQUE,
	job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
	opened_by uuid REFERENCES profiles ON DELETE SET NULL,
	reason text,
	status text NOT NULL CHECK (status IN ('open', 'resolved')),
	resolution text,
	refund bigint NOT NULL DEFAULT 0,
	opened_at timestamptz NOT NULL,
	resolved_at timestamptz
);
CREATE UNIQUE INDEX one_open_dispute_each ON disputes (job_id, opened_by)
	WHERE status = 'open';
CREATE INDEX ON disputes (job_id);

-- Money

CREATE TABLE payments (
	id uuid PRIMARY KEY,
	seq bigserial,
	job_id uuid NOT NULL REFERENCES jobs ON DELETE CASCADE,
	provider_ref text,
	status text NOT NULL CHECK (
		status IN ('pending', 'authorised', 'captured', 'released', 'refunded', 'failed')
	),
	is_open boolean NOT NULL DEFAULT true, -- nobody has yet decided to capture or release it
	amount bigint NOT NULL,
	captured bigint NOT NULL DEFAULT 0,
	refunded bigint NOT NULL DEFAULT 0,
	created_at timestamptz NOT NULL,
	CHECK (refunded <= captured AND captured <= amount)
);
CREATE UNIQUE INDEX one_open_payment_per_job ON payments (job_id) WHERE is_open;
CREATE INDEX ON payments (job_id);

-- What the card processor must be told. The id is the call's idempotency key.
CREATE TABLE payment_calls (
	id uuid PRIMARY KEY,
	seq bigserial,
	payment_id uuid NOT NULL REFERENCES payments ON DELETE CASCADE,
	kind text NOT NULL CHECK (kind IN ('authorise', 'capture', 'release', 'refund')),
	amount bigint NOT NULL,
	request jsonb, -- cleared once answered
	attempts int NOT NULL DEFAULT 0,
	due_at timestamptz, -- null once answered
	is_approved boolean
);
CREATE INDEX ON payment_calls (due_at) WHERE due_at IS NOT NULL;
CREATE INDEX ON payment_calls (payment_id);

CREATE TABLE debts (
	id uuid PRIMARY KEY,
	seq bigserial UNIQUE,
	job_id uuid NOT NULL UNIQUE REFERENCES jobs,
	customer_id uuid REFERENCES profiles ON DELETE SET NULL,
	driver_id uuid REFERENCES profiles ON DELETE SET NULL,
	cause text NOT NULL CHECK (cause IN ('cancel_fee', 'capture_failed', 'cash_not_collected')),
	amount bigint NOT NULL CHECK (amount > 0),
	driver_share bigint NOT NULL,
	status text NOT NULL CHECK (status IN ('open', 'collecting', 'paid', 'written_off')),
	created_at timestamptz NOT NULL
);
CREATE INDEX ON debts (customer_id);

CREATE TABLE ledger_entries (
	id uuid PRIMARY KEY,
	seq bigserial,
	driver_id uuid REFERENCES profiles ON DELETE SET NULL,
	job_id uuid REFERENCES jobs,
	service text,
	kind text NOT NULL
		CHECK (kind IN ('job', 'cancel_fee', 'debt_paid', 'payout', 'settlement')),
	earned bigint NOT NULL,
	cash_held bigint NOT NULL,
	amount bigint NOT NULL, -- the change in what the company owes the driver
	at timestamptz NOT NULL,
	CONSTRAINT one_entry_per_job_and_kind UNIQUE (job_id, kind)
);
CREATE INDEX ON ledger_entries (driver_id, seq);

CREATE TABLE operator_actions (
	id uuid PRIMARY KEY,
	seq bigserial UNIQUE,
	operator_id uuid REFERENCES profiles ON DELETE SET NULL,
	action text NOT NULL,
	subject_id text NOT NULL, -- the job, the driver or the service that it concerned
	details jsonb NOT NULL,
	reason text,
	at timestamptz NOT NULL
);
CREATE INDEX ON operator_actions (subject_id);

-- Socket.IO's Postgres adapter parks large events here for a few seconds.
CREATE TABLE socket_io_attachments (
	id bigserial UNIQUE,
	created_at timestamptz DEFAULT now(),
	payload bytea
);

-- The layout that rate-limiter-flexible expects. A crash may reset the counts.
CREATE UNLOGGED TABLE rate_limits (
	key text PRIMARY KEY,
	points int NOT NULL DEFAULT 0,
	expire bigint
);
