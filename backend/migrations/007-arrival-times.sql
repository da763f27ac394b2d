-- What has been learnt about how long things take. No row names a person or a job.
CREATE TABLE paces (
	key bigint PRIMARY KEY, -- a place, a time of the week or a task; see services/travel/keys.js
	samples jsonb NOT NULL, -- the latest, as [day, ratio, seconds expected]
	ratio double precision NOT NULL,
	weight double precision NOT NULL,
	revision bigint NOT NULL
);
CREATE INDEX ON paces (revision);

-- Uploaded drives, so that none counts twice.
CREATE TABLE learnt_drives (
	fingerprint text PRIMARY KEY,
	revision bigint NOT NULL
);
CREATE INDEX ON learnt_drives (revision);

ALTER TABLE location_pings ADD is_simulated boolean NOT NULL DEFAULT false;

-- Earlier trails do not say which were the demo's, so they teach nothing.
ALTER TABLE jobs
	ADD is_learnt boolean NOT NULL DEFAULT true,
	ADD eta_latest_s int,
	ADD promised_s int, -- the wait that the quote showed, kept for the reports
	ADD promised_latest_s int;
ALTER TABLE jobs ALTER is_learnt SET DEFAULT false;
CREATE INDEX ON jobs (ended_at) WHERE status = 'completed' AND NOT is_learnt;
CREATE INDEX ON jobs (confirmed_at) WHERE promised_s IS NOT NULL AND confirmed_at IS NOT NULL;
