import { find, setCache } from "geo-tz/all";
import { LRUCache } from "lru-cache";

// Left alone, its cache of border shapes grows without end.
setCache({ store: new LRUCache({ max: 200 }) });

export const timeZoneAt = ({ lat, lng }) => find(lat, lng)[0];
