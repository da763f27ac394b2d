/** What became of a truck that matching looked at. */
export const OUTCOMES = {
	fastest: "Fastest by road",
	best_on_balance: "Chosen, since a sooner truck went to a more urgent job",
	slower: "Slower by road",
	too_far: "Too far to be faster",
	no_route: "No road for this truck",
	service_not_offered: "Does not offer this service",
	wrong_truck: "Wrong truck for this vehicle",
	too_heavy: "Cannot carry this vehicle",
	no_winch: "Has no winch",
	left_this_job: "Left this job earlier",
	declined: "Declined",
	no_answer: "Did not answer",
	busy: "Busy with another job",
	waiting: "Waiting to tow its last customer",
	position_stale: "Position out of date",
	being_asked: "Being asked now",
};
