ALTER TABLE driver_accounts
	ADD COLUMN next_job_id uuid, -- offered or accepted, to follow job_id
	ADD COLUMN takes_next_jobs boolean NOT NULL DEFAULT true,
	ADD CONSTRAINT next_job_follows_another CHECK (
		next_job_id IS NULL OR (job_id IS NOT NULL AND job_id <> next_job_id)
	);

ALTER TABLE offers
	ADD COLUMN is_next boolean NOT NULL DEFAULT false,
	ADD COLUMN is_by_operator boolean NOT NULL DEFAULT false;

ALTER TABLE jobs
	ADD COLUMN has_nobody_to_ask boolean NOT NULL DEFAULT false,
	ADD COLUMN driver_is_finishing boolean NOT NULL DEFAULT false,
	ADD COLUMN expected_at timestamptz, -- when a driver who is finishing should arrive
	ADD COLUMN watch_at timestamptz, -- when to look next at a driver who has yet to arrive
	ADD COLUMN last_move jsonb, -- the lat, lng and time from which that driver must get away
	ADD COLUMN stalled_at timestamptz,
	ADD COLUMN stall_asked_at timestamptz; -- null once the driver has answered

UPDATE jobs SET watch_at = assigned_at,
	last_move = jsonb_build_object('lat', d.last_lat, 'lng', d.last_lng, 'at', d.last_ping_at)
FROM driver_accounts d
WHERE d.profile_id = driver_id AND status IN ('assigned', 'en_route');

ALTER TABLE jobs
	ADD CONSTRAINT next_job_is_only_assigned CHECK (NOT driver_is_finishing OR status = 'assigned'),
	ADD CONSTRAINT awaited_driver_is_watched CHECK (
		(status IN ('assigned', 'en_route')) = (watch_at IS NOT NULL)
	);
CREATE INDEX ON jobs (watch_at) WHERE watch_at IS NOT NULL;

DROP INDEX one_active_job_per_driver;
CREATE UNIQUE INDEX one_job_in_hand_and_one_next ON jobs (driver_id, driver_is_finishing)
	WHERE status IN ('assigned', 'en_route', 'arrived', 'in_progress');

-- An operator may write to a customer who has no driver.
ALTER TABLE messages ALTER COLUMN driver_id DROP NOT NULL;
