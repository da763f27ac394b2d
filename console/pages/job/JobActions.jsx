import { canMove, cancelFeeAt, operatorCancelSchema } from "@towtruck/common";
import { Action } from "../../components/Action";
import { Check } from "../../components/Fields";
import { useMoney } from "../../hooks/queries";
import { useNow } from "../../hooks/useNow";
import { call } from "../../services/api";

const FeeChoice = ({ job, field }) => {
	const money = useMoney();
	const fee = cancelFeeAt(job, useNow());
	return fee > 0 ? (
		<Check label={`Charge the ${money(fee)} cancel fee`} {...field} />
	) : (
		<small>No cancel fee is due.</small>
	);
};

export const JobActions = ({ job }) => {
	const post = (action, data) =>
		call("POST", `/operator/jobs/${job.id}/${action}`, { data });

	return (
		<>
			{canMove(job.status, "searching", "operator") && (
				<Action
					label="Find another driver"
					effect={`${job.driver.name} loses this job, and the search starts again at the same price.`}
					done="Searching again."
					send={values => post("reassign", { ...values, driver_id: job.driver_id })}
				/>
			)}
			{canMove(job.status, "cancelled", "operator") && (
				<Action
					label="Cancel job"
					kind="danger"
					effect="The job ends at once for the customer and the driver. This cannot be undone."
					done="Job cancelled."
					schema={operatorCancelSchema}
					initial={{ charge_fee: false }}
					send={values => post("cancel", values)}
				>
					{({ field }) => <FeeChoice job={job} field={field("charge_fee")} />}
				</Action>
			)}
		</>
	);
};
