-- Answers live together, so that a new question needs no migration.
ALTER TABLE jobs ADD COLUMN answers jsonb NOT NULL DEFAULT '{}';
UPDATE jobs SET answers = jsonb_strip_nulls(jsonb_build_object(
	'roadside_kind', roadside_kind, 'fuel_kind', fuel_kind, 'has_spare', has_spare,
	'problem', problem, 'anyone_hurt', anyone_hurt, 'wheels_roll', wheels_roll
));

ALTER TABLE jobs
	DROP COLUMN roadside_kind,
	DROP COLUMN fuel_kind,
	DROP COLUMN has_spare,
	DROP COLUMN problem,
	DROP COLUMN anyone_hurt,
	DROP COLUMN wheels_roll,

	-- Whoever is with the vehicle, when that is not the customer.
	ADD COLUMN contact_name text,
	ADD COLUMN contact_phone text,
	ADD COLUMN drop_opening_hours text,
	ADD COLUMN is_closed_on_arrival boolean NOT NULL DEFAULT false,

	ADD COLUMN priced_km numeric(6, 1), -- null while it is distance_km
	ADD COLUMN covered_km numeric(6, 1), -- the longest tow that the price pays for
	ADD COLUMN confirmed_pickup jsonb, -- null until the pickup is moved
	ADD COLUMN correction jsonb, -- the latest

	ADD COLUMN no_show_from timestamptz,
	ADD COLUMN is_no_show boolean NOT NULL DEFAULT false,
	ADD COLUMN drop_closed_at timestamptz,
	ADD COLUMN onward jsonb,
	ADD COLUMN keys_taken_by text,
	ADD COLUMN keys_left_at text,
	ADD COLUMN photo_stamps jsonb NOT NULL DEFAULT '{}', -- by url

	ADD COLUMN follows_job_id uuid,
	ADD COLUMN first_driver_id uuid,
	ADD COLUMN truck_waits_until timestamptz,

	ADD COLUMN origin text, -- the address by which the customer reached this server
	ADD COLUMN share_token text,
	ADD COLUMN text_moment text, -- the latest that the customer was to be texted about
	ADD COLUMN text_due_at timestamptz; -- null once that is sent or dropped

UPDATE jobs SET covered_km = distance_km
WHERE status NOT IN ('completed', 'cancelled');
CREATE UNIQUE INDEX ON jobs (share_token) WHERE share_token IS NOT NULL;
CREATE INDEX ON jobs (text_due_at) WHERE text_due_at IS NOT NULL;

UPDATE jobs SET driver = driver || jsonb_build_object('phone', p.phone, 'seats', 2)
FROM profiles p
WHERE p.id = driver_id AND status IN ('assigned', 'en_route', 'arrived', 'in_progress');

ALTER TABLE driver_accounts
	ADD COLUMN payload_kg int NOT NULL DEFAULT 3500,
	ADD COLUMN seats int NOT NULL DEFAULT 2,
	ADD COLUMN has_winch boolean NOT NULL DEFAULT true,
	-- The customer whose tow the truck is waiting for.
	ADD COLUMN held_for uuid,
	ADD COLUMN held_until timestamptz;
UPDATE driver_accounts SET payload_kg = 2700 WHERE truck_type = 'wheel_lift';
UPDATE driver_accounts SET payload_kg = 0, has_winch = false WHERE truck_type = 'service_van';

ALTER TABLE profiles ADD COLUMN wants_notifications boolean NOT NULL DEFAULT true;
