import { canMove, cancelFeeAt, operatorCancelSchema } from "@towtruck/common";
import { useState } from "react";
import { Action } from "../../components/Action";
import forms from "../../css/Form.module.css";
import { useMoney } from "../../hooks/queries";
import { useNow } from "../../hooks/useNow";
import { call } from "../../services/api";

export const JobActions = ({ job }) => {
	const money = useMoney();
	const fee = cancelFeeAt(job, useNow());
	// The driver whom the operator means, even if another takes over while they type.
	const [driver, setDriver] = useState(null);
	const post = (action, data) =>
		call("POST", `/operator/jobs/${job.id}/${action}`, { data });

	return (
		<>
			{canMove(job.status, "searching", "operator") && (
				<Action
					label="Find another driver"
					effect={`${driver?.name} loses this job, and the search starts again at the same price.`}
					done="Searching again."
					onOpen={() => setDriver({ id: job.driver_id, name: job.driver.name })}
					send={values => post("reassign", { ...values, driver_id: driver.id })}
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
					{({ typed, field }) =>
						fee > 0 ? (
							<label className={forms.check}>
								<input
									type="checkbox"
									checked={typed.charge_fee}
									onChange={event => field("charge_fee").onChange(event.target.checked)}
								/>
								Charge the {money(fee)} cancel fee
							</label>
						) : (
							<small>No cancel fee is due.</small>
						)
					}
				</Action>
			)}
		</>
	);
};
