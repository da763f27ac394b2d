import { SECOND_MS, STALL_AFTER_MS, canAskForAnother } from "@towtruck/common";
import * as duty from "../../services/drivers/duty.js";
import * as cancellation from "../../services/jobs/cancellation.js";
import * as rescue from "../../services/matching/rescue.js";
import * as truckPicker from "../../services/operator/truckPicker.js";

/** Next jobs, stalls and the operator's own offers. `pass(seconds)` moves the clock on. */
export const listMatchingActions = (stage, pick, pass) => {
	const { customers, drivers, operator, world } = stage;
	return [
		{
			name: "ask for another driver",
			weight: 2,
			people: customers.filter(({ job }) => job && canAskForAnother(job)),
			act: customer =>
				rescue.askForAnother(world, customer, customer.job.id, customer.job),
		},
		{
			name: "still coming",
			weight: 2,
			people: drivers.filter(({ job }) => job?.stall_answer_by),
			act: driver => rescue.confirmComing(world, driver, driver.job.id),
		},
		{
			name: "hand back a next job",
			weight: 1,
			people: drivers.filter(driver => driver.nextJob),
			act: driver => cancellation.cancel(world, driver, driver.nextJob.id, {}),
		},
		{
			name: "switch next jobs",
			weight: 1,
			people: drivers,
			act: driver =>
				duty.setNextJobs(world, driver, {
					takes_next_jobs: pick([true, true, true, false]),
				}),
		},
		{
			name: "operator offers",
			weight: 2,
			people: customers.filter(({ job }) => job?.status === "searching"),
			act: ({ job }) =>
				truckPicker.offer(world, operator, job.id, {
					driver_id: pick(drivers).id,
					reason: "Agreed by phone",
				}),
		},
		{
			name: "long wait",
			weight: 2,
			people: [null],
			act: () => pass(STALL_AFTER_MS / SECOND_MS),
			isAlone: true,
		},
	];
};
