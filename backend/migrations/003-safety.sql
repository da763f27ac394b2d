-- A code is worked out from its row's id, so that a Resend brings the same one. Wrong tries
-- are counted for each network, and no longer for the code.
DELETE FROM sign_in_codes WHERE tries_left = 0;
ALTER TABLE sign_in_codes
	DROP tries_left,
	ADD id uuid NOT NULL DEFAULT gen_random_uuid(),
	ADD sent_lengths int[] NOT NULL DEFAULT '{}',
	ADD is_used boolean NOT NULL DEFAULT false;

-- An operator's session ends after one idle day, and no longer after 90.
UPDATE sessions SET expires_at = expires_at - interval '2136 hours'
WHERE account_id IN (SELECT id FROM profiles WHERE role = 'operator');

-- Each photo is looked at once, a week after its upload, and kept if something shows it.
ALTER TABLE photos ADD is_kept boolean NOT NULL DEFAULT false;
CREATE INDEX ON photos (created_at) WHERE NOT is_kept;
