export const systemClock = { now: () => new Date() };

export const after = (moment, ms) => new Date(moment.getTime() + ms);
