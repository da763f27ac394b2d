export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const QUOTE_LIFE_MS = 10 * MINUTE_MS;
export const FREE_CANCEL_MS = 2 * MINUTE_MS;
export const RATING_WINDOW_MS = 7 * DAY_MS;
export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export const OFFER_LIFE_MS = 30 * SECOND_MS;
export const SEARCH_LIFE_MS = 5 * MINUTE_MS;
export const WIDEN_AFTER_MS = 2 * MINUTE_MS;
export const NEAR_RADIUS_KM = 10;
export const WIDE_RADIUS_KM = 25;
export const MISSED_OFFERS_LIMIT = 3;

export const STALL_M = 100;
export const STALL_AFTER_MS = 5 * MINUTE_MS;
export const STALL_ANSWER_MS = 3 * MINUTE_MS;

export const PING_ON_JOB_MS = 5 * SECOND_MS;
export const PING_IDLE_MS = 30 * SECOND_MS;
export const PING_STALE_MS = 60 * SECOND_MS;

export const INTERCITY_MIN_KM = 50;
export const SAME_PLACE_M = 50;
export const MAX_ROAD_GAP_M = 300;
export const EN_ROUTE_AFTER_M = 100;

export const MAX_PHOTOS = 4;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_TRACKS_MB = 25;
export const TRACKS_TOO_LARGE = `A GPX file can be ${MAX_TRACKS_MB} MB at most. Export a shorter period, and upload each part.`;
export const MAX_NOTE_LENGTH = 500;
export const MAX_MESSAGE_LENGTH = 500;
export const MAX_COMMENT_LENGTH = 300;
export const MAX_PAGE_SIZE = 100;
export const CODE_LENGTH = 6;
/** For a contact whose short codes somebody keeps guessing at. */
export const LONG_CODE_LENGTH = 12;
export const CODE_LIFE_MS = 10 * MINUTE_MS;
