// Decides what a ranking asks the road engine next: a few routes, or one search outward for many.

const ROUTES_AT_ONCE = 3;
const ROUTES_BESIDE_SEARCH = ROUTES_AT_ONCE - 1;
/** A search takes as long as a route or two, so it pays if it may spare this many. */
const WORTH_A_SEARCH = 2;
/** The first search looks for 12 trucks, and stops at the third. Each later one goes further. */
export const SEARCH = { sought: 12, stopAt: 3, growth: 3, mostSought: 200 };
/** With no time to beat, the first search goes this many times as far as a straight line. */
const FIRST_REACH = 3;

const trucksOf = challengers => challengers.map(({ truck }) => truck);

/** The `earlier` searches of this ranking decide how far this one goes. Gives whom it sought. */
const searchOutward = async (memory, unsure, { vacancies, emptyRoadS }, earlier) => {
	const growth = SEARCH.growth ** earlier;
	const batch = unsure.slice(0, Math.min(SEARCH.sought * growth, SEARCH.mostSought));
	const count = Math.min(SEARCH.stopAt * growth, Math.ceil(batch.length / 2) + vacancies);
	const reachS = earlier === 0 ? FIRST_REACH * batch.at(-1).leastS : Infinity;
	const seconds = Math.min(emptyRoadS, reachS);
	await memory.learnApproaches(trucksOf(batch), { count, seconds });
	return trucksOf(batch);
};

/** Learns the cheapest thing that could settle the likeliest challengers, until none is left. */
export const settle = async ({ memory, boundsOf, count }, findRace) => {
	const route = challengers => Promise.all(trucksOf(challengers).map(memory.learnRoute));
	const soughtInVain = new Set();
	let searches = 0;
	let firstSearch = null;

	for (let race = findRace(); race.challengers.length > 0; race = findRace()) {
		const next = race.challengers.slice(0, ROUTES_AT_ONCE);
		const unsure = race.challengers.filter(
			({ truck, isTimed }) => !isTimed && !soughtInVain.has(truck),
		);
		if (unsure.length < count + WORTH_A_SEARCH) {
			await route(next);
		} else if (next[0].isTimed) {
			await route(next.filter(({ isTimed }) => isTimed));
		} else if (searches === 0) {
			firstSearch = searchOutward(memory, unsure, race, searches++);
			firstSearch.catch(() => {});
			// One of the likeliest usually wins. Their routes may leave so few in doubt that nobody
			// waits for the search, which is then kept for the next ranking.
			if (race.vacancies > 0) await route(next.slice(0, ROUTES_BESIDE_SEARCH));
		} else if (firstSearch) {
			await firstSearch;
			firstSearch = null;
		} else {
			const sought = await searchOutward(memory, unsure, race, searches++);
			if (sought.some(truck => boundsOf(truck).isTimed)) continue;
			for (const truck of sought) soughtInVain.add(truck);
		}
	}
};
