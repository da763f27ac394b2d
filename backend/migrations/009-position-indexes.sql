-- A BRIN summary never narrows. Once new positions fill the pages that pruning has freed,
-- every page seems to hold an old one, and each pruning reads the whole table.
DROP INDEX location_pings_at_idx;
CREATE INDEX ON location_pings (at);

-- Deleting an account removes its positions.
CREATE INDEX ON location_pings (driver_id);
