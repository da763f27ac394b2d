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
