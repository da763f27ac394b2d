import { useInfiniteQuery } from "@tanstack/react-query";
import { api } from "../services/api";

/** A paged route as one growing list. */
export const usePagedQuery = (queryKey, url) =>
	useInfiniteQuery({
		queryKey,
		queryFn: ({ pageParam }) => api.get(url, { cursor: pageParam }),
		initialPageParam: undefined,
		getNextPageParam: page => page.next_cursor,
		select: ({ pages }) => pages.flatMap(page => page.items),
	});
