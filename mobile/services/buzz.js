const BEAT_MS = 700;

/** A vibration pattern that ends by itself. Its beats are even, as each platform reads them differently. */
export const buzzFor = ms => [0, ...Array(Math.ceil(ms / BEAT_MS)).fill(BEAT_MS)];
