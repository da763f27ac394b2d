-- Customers whom the card processor has yet to be told about.
CREATE TABLE unannounced_customers (
	profile_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE
);
