import {
	BLOB,
	BOOLEAN,
	DATE,
	DOUBLE,
	ID,
	INTEGER,
	INTEGERS,
	JSONB,
	SEQ,
	TEXT,
	TEXTS,
	UUID,
	key,
} from "./columns.js";

export const Installation = {
	tableName: "installation",
	columns: {
		name: key(TEXT),
		value: TEXT,
	},
};

export const Account = {
	tableName: "accounts",
	columns: {
		id: ID,
		contact: TEXT,
		created_at: DATE,
	},
};

export const SignInCode = {
	tableName: "sign_in_codes",
	columns: {
		contact: key(TEXT),
		code_hash: TEXT,
		id: UUID,
		sent_lengths: INTEGERS,
		is_used: BOOLEAN,
		expires_at: DATE,
	},
};

export const Session = {
	tableName: "sessions",
	columns: {
		id: ID,
		account_id: UUID,
		token_hash: TEXT,
		previous_hash: TEXT,
		expires_at: DATE,
	},
};

export const Profile = {
	tableName: "profiles",
	columns: {
		id: ID,
		role: TEXT,
		name: TEXT,
		phone: TEXT,
		wants_notifications: BOOLEAN,
		created_at: DATE,
		deleted_at: DATE,
	},
};

export const DeletionRequest = {
	tableName: "deletion_requests",
	columns: {
		id: ID,
		seq: SEQ,
		profile_id: UUID,
		requested_at: DATE,
		status: TEXT,
	},
};

export const Photo = {
	tableName: "photos",
	columns: {
		id: ID,
		owner_id: UUID,
		jpeg: BLOB,
		is_kept: BOOLEAN,
		created_at: DATE,
	},
};

export const Vehicle = {
	tableName: "vehicles",
	columns: {
		id: ID,
		seq: SEQ,
		owner_id: UUID,
		make: TEXT,
		model: TEXT,
		year: INTEGER,
		plate: TEXT,
		type: TEXT,
		drivable: BOOLEAN,
		needs_flatbed: BOOLEAN,
		created_at: DATE,
	},
};

export const DriverAccount = {
	tableName: "driver_accounts",
	columns: {
		profile_id: key(UUID),
		seq: SEQ,
		version: INTEGER,
		verification: TEXT,
		verification_reason: TEXT,
		session_id: UUID,
		licence_number: TEXT,
		truck_type: TEXT,
		truck_plate: TEXT,
		truck_model: TEXT,
		payload_kg: INTEGER,
		seats: INTEGER,
		has_winch: BOOLEAN,
		held_for: UUID,
		held_until: DATE,
		services_offered: TEXTS,
		portrait_url: TEXT,
		doc_photo_urls: TEXTS,
		rating_avg: DOUBLE,
		rating_count: INTEGER,
		online: BOOLEAN,
		offline_reason: TEXT,
		missed_offers: INTEGER,
		job_id: UUID,
		next_job_id: UUID,
		takes_next_jobs: BOOLEAN,
		last_lat: DOUBLE,
		last_lng: DOUBLE,
		last_heading: INTEGER,
		last_ping_at: DATE,
		last_seen: DATE,
	},
};

export const OperatorAction = {
	tableName: "operator_actions",
	columns: {
		id: ID,
		seq: SEQ,
		operator_id: UUID,
		action: TEXT,
		subject_id: TEXT,
		details: JSONB,
		reason: TEXT,
		at: DATE,
	},
};
