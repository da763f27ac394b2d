const DRIVING = "('assigned', 'en_route', 'arrived', 'in_progress')";

// Each query finds the rows that break a rule. None repeats a database constraint.
const INVARIANTS = {
	"a driver is held by exactly their job in hand, their next job and their pending offer": `
		SELECT d.profile_id FROM driver_accounts d
		WHERE array_remove(ARRAY[d.job_id, d.next_job_id], NULL) <> ARRAY(
			SELECT id FROM jobs WHERE driver_id = d.profile_id AND status IN ${DRIVING}
			ORDER BY driver_is_finishing
		) || ARRAY(
			SELECT job_id FROM offers WHERE driver_id = d.profile_id AND response = 'pending'
		)`,

	"a job waits as the next exactly while its driver is at work on another": `
		SELECT j.id FROM jobs j WHERE j.status = 'assigned' AND j.driver_is_finishing <> EXISTS (
			SELECT FROM jobs WHERE driver_id = j.driver_id AND status IN ('arrived', 'in_progress')
		)`,

	"only a driver who is free to come can be stalled": `
		SELECT id FROM jobs WHERE coalesce(stalled_at, stall_asked_at) IS NOT NULL
			AND (stalled_at IS NULL OR driver_is_finishing OR status NOT IN ('assigned', 'en_route'))`,

	"a pending offer is for the current search, to a driver who is online and allowed": `
		SELECT o.id FROM offers o
		JOIN jobs j ON j.id = o.job_id JOIN driver_accounts d ON d.profile_id = o.driver_id
		WHERE o.response = 'pending' AND NOT (
			j.status = 'searching' AND j.search_number = o.search_number
			AND j.due_at <= o.expires_at AND d.online
			AND (o.is_by_operator OR o.driver_id <> ALL (j.barred_driver_ids))
			AND o.expires_at <= j.search_started_at + interval '5 minutes'
		)`,

	"no free driver is asked a third time, and nobody again after declining": `
		SELECT job_id FROM offers WHERE driver_id IS NOT NULL AND NOT is_by_operator
		GROUP BY job_id, search_number, driver_id
		HAVING count(*) FILTER (WHERE NOT is_next) > 2
			OR min(seq) FILTER (WHERE response = 'declined') < max(seq)`,

	"a job's driver accepted it in time, and nobody else did in that search": `
		SELECT j.id FROM jobs j WHERE j.driver_id IS NOT NULL AND ARRAY[j.driver_id] <> ARRAY(
			SELECT driver_id FROM offers
			WHERE job_id = j.id AND search_number = j.search_number
				AND response = 'accepted' AND answered_at < expires_at
		)`,

	"an active card job has its money held": `
		SELECT j.id FROM jobs j
		WHERE j.payment_method = 'card' AND j.status <> 'quoted' AND j.ended_at IS NULL
			AND NOT EXISTS (
				SELECT FROM payments WHERE job_id = j.id AND is_open AND status = 'authorised'
					AND is_claimed AND amount >= j.price + j.amount_owed
			)`,

	"only the card that a job names is kept held for it, or charged": `
		SELECT p.id FROM payments p JOIN jobs j ON j.id = p.job_id
		JOIN sandbox.charges c ON c.reference = p.provider_ref
		WHERE (c.captured > 0 OR (p.is_open AND p.is_claimed))
			AND c.card_id IS DISTINCT FROM j.card ->> 'id' AND j.customer_id IS NOT NULL`,

	"a settled job charged what was quoted, or left it as a debt": `
		SELECT j.id FROM jobs j LEFT JOIN debts d ON d.job_id = j.id
		WHERE j.ended_at IS NOT NULL AND NOT EXISTS (
			SELECT FROM payments p JOIN payment_calls c ON c.payment_id = p.id
			WHERE p.job_id = j.id AND c.due_at IS NOT NULL
		) AND (j.amount_charged, coalesce(d.amount, 0)) NOT IN (
			(CASE WHEN j.status = 'completed' THEN j.price + j.amount_owed ELSE j.cancel_fee END, 0),
			(0, CASE WHEN j.status = 'completed' THEN j.price ELSE j.cancel_fee END)
		)`,

	"a driver is credited exactly when the money comes in": `
		SELECT j.id FROM jobs j LEFT JOIN debts d ON d.job_id = j.id
		WHERE (SELECT count(*) FROM ledger_entries WHERE job_id = j.id)
			<> (j.amount_charged > 0 OR coalesce(d.status = 'paid', false))::int`,

	"a driver earns the job's own amount less commission, and owes the cash that they hold": `
		SELECT e.id FROM ledger_entries e JOIN jobs j ON j.id = e.job_id,
			LATERAL (SELECT CASE WHEN j.status = 'completed' THEN j.price ELSE j.cancel_fee END) own (amount)
		WHERE e.kind IN ('job', 'cancel_fee', 'debt_paid') AND (e.earned, e.cash_held, e.amount) <> (
			own.amount - own.amount * j.commission_pct / 100,
			CASE WHEN e.kind = 'job' AND j.payment_method = 'cash' THEN j.price + j.amount_owed ELSE 0 END,
			e.earned - e.cash_held
		)`,

	"a debt is being collected by one job that is not yet settled": `
		SELECT d.id FROM debts d WHERE d.status = 'collecting' AND 1 <> (
			SELECT count(*) FROM jobs j
			WHERE j.customer_id = d.customer_id AND d.id = ANY (j.debt_ids) AND j.status <> 'quoted'
				AND (j.ended_at IS NULL OR (
					j.status = 'completed' AND NOT EXISTS (SELECT FROM debts WHERE job_id = j.id)
					AND j.amount_charged = 0
				))
		)`,
};

// These hold once every stored call to the processor has been answered.
const SETTLED_INVARIANTS = {
	"our payments and the processor's ledger agree to the minor unit": `
		SELECT p.id FROM (SELECT * FROM payments WHERE provider_ref IS NOT NULL) p
		FULL JOIN sandbox.charges c ON c.reference = p.provider_ref
		WHERE (c.held, c.captured, c.refunded) IS DISTINCT FROM
			(CASE WHEN p.status = 'authorised' THEN p.amount ELSE 0 END, p.captured, p.refunded)`,

	"no call is left unanswered": "SELECT id FROM payment_calls WHERE due_at IS NOT NULL",

	"no card stays held without a job": `
		SELECT p.id FROM payments p JOIN jobs j ON j.id = p.job_id
		WHERE p.status IN ('pending', 'authorised') AND (
			j.payment_method IS DISTINCT FROM 'card' OR j.ended_at IS NOT NULL
		)`,
};

const findBroken = async (db, invariants) => {
	const rules = Object.keys(invariants);
	const checks = Object.values(invariants).map(sql => `EXISTS (${sql})`);
	const [{ broken }] = await db.query(`SELECT ARRAY[${checks.join(", ")}] AS broken`);
	return rules.filter((_rule, index) => broken[index]);
};

/** The names of the rules that the stored state breaks. They hold after every commit. */
export const findBrokenInvariants = db => findBroken(db, INVARIANTS);

export const findUnsettledMoney = db =>
	findBroken(db, { ...INVARIANTS, ...SETTLED_INVARIANTS });
