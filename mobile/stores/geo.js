import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { MINUTE_MS } from "@towtruck/common";
import { api } from "../services/api";

// Each answer is kept under its own question, so a slow one never replaces a newer one.
const useGeoQuery = (url, point, params, options) => {
	const query = { lat: point?.lat, lng: point?.lng, ...params };
	return useQuery({
		queryKey: ["geo", url, query],
		queryFn: () => api.get(url, query),
		enabled: Boolean(point),
		staleTime: 10 * MINUTE_MS,
		...options,
	});
};

const itemsOf = list => list.items;

/** What says which road a pin is on. Choosing a carriageway changes only its `heading`. */
export const roadHeadingOf = point =>
	(point && "road_heading" in point ? point.road_heading : point?.heading) ?? null;

/** A point's `label`, `carriageways` and `levels`. */
export const usePlace = point =>
	useGeoQuery("/geo/reverse", point, { heading: roadHeadingOf(point) ?? undefined });

export const usePlaceSearch = (q, near) =>
	useGeoQuery(
		"/geo/search",
		near,
		{ q },
		{ enabled: Boolean(q), select: itemsOf, placeholderData: keepPreviousData },
	);

/** `filter` is the `kind` of place, and whether the vehicle `is_loaded` already. */
export const useServiceCentres = (near, filter) =>
	useGeoQuery("/geo/service-centres", near, filter, {
		select: itemsOf,
		staleTime: MINUTE_MS,
	});

/** Each service's lowest price and nearest truck. */
export const useServiceOffers = (near, vehicle, { isWatched }) =>
	useGeoQuery(
		"/services",
		near,
		{ vehicle_id: vehicle?.id },
		{
			enabled: isWatched,
			select: itemsOf,
			staleTime: 0,
			refetchInterval: MINUTE_MS / 2,
			placeholderData: keepPreviousData,
		},
	);
