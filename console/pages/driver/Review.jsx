import { Action } from "../../components/Action";
import { call } from "../../services/api";

const TOLD = { name: "reason", label: "Reason", hint: "The driver reads this." };

const APPROVE = {
	verification: "approved",
	label: "Approve",
	kind: "primary",
	effect: "They can go online and take jobs at once.",
	done: "Driver approved.",
	initial: { reason: "Documents checked" },
};
const REJECT = {
	verification: "rejected",
	label: "Reject",
	kind: "danger",
	effect: "They can correct their application and send it again.",
	done: "Application rejected.",
	why: TOLD,
};
const SUSPEND = {
	verification: "suspended",
	label: "Suspend",
	kind: "danger",
	effect:
		"They go offline at once. A job that they have not started goes back to searching.",
	done: "Driver suspended.",
	why: TOLD,
};
const REINSTATE = {
	...APPROVE,
	label: "Reinstate",
	done: "Driver reinstated.",
	initial: {},
};

const DECISIONS = {
	pending: [REJECT, APPROVE],
	approved: [SUSPEND],
	rejected: [APPROVE],
	suspended: [REINSTATE],
};

export const Review = ({ driver }) =>
	DECISIONS[driver.verification].map(({ verification, ...words }) => (
		<Action
			key={words.label}
			{...words}
			send={({ reason }) =>
				call("PUT", `/operator/drivers/${driver.profile_id}/verification`, {
					// A working driver's version moves all day, which must not block a suspension.
					data: {
						verification,
						reason,
						version: verification === "suspended" ? undefined : driver.version,
					},
				})
			}
		/>
	));
