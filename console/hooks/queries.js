import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { SECOND_MS, formatMoney } from "@towtruck/common";
import { useSearchParams } from "react-router";
import { call } from "../services/api";

// For what the socket does not announce, such as a new dispute.
const REFRESH_MS = 15 * SECOND_MS;
const PAGE_SIZE = 30;

export const useRecord = (path, options) =>
	useQuery({
		queryKey: [path],
		queryFn: () => call("GET", path),
		refetchInterval: REFRESH_MS,
		...options,
	});

export const usePages = (path, filters) =>
	useInfiniteQuery({
		queryKey: [path, filters],
		queryFn: ({ pageParam, signal }) =>
			call("GET", path, {
				signal,
				params: { ...filters, limit: PAGE_SIZE, cursor: pageParam },
			}),
		initialPageParam: null,
		getNextPageParam: page => page.next_cursor,
		select: ({ pages }) => pages.flatMap(page => page.items),
		placeholderData: keepPreviousData,
		refetchInterval: filters?.q ? false : REFRESH_MS,
	});

export const useConfigQuery = () =>
	useRecord("/config", { staleTime: Infinity, refetchInterval: false });

/** The app shows nothing until this has loaded. */
export const useConfig = () => useConfigQuery().data;

export const useMoney = () => {
	const { currency } = useConfig();
	return amount => formatMoney(amount, currency);
};

/** A page's filters live in its address, so that Back and a shared link keep them. */
export const useFilters = () => {
	const [params, setParams] = useSearchParams();
	const setFilter = (name, value) => {
		const next = new URLSearchParams(location.search);
		if (value) next.set(name, value);
		else next.delete(name);
		setParams(next, { replace: true });
	};
	return [Object.fromEntries(params), setFilter];
};
