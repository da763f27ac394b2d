import * as earnings from "../services/drivers/earnings.js";
import * as tariffs from "../services/jobs/tariffs.js";
import * as claims from "../services/operator/claims.js";
import * as driverDesk from "../services/operator/driverDesk.js";
import * as jobDesk from "../services/operator/jobDesk.js";
import * as jobDetails from "../services/operator/jobDetails.js";
import * as overview from "../services/operator/overview.js";
import { wholeList } from "../services/support/pick.js";

export const handleListTrucks = ({ world }) => overview.listTrucks(world);

export const handleListLiveJobs = ({ world, user }) => overview.listLiveJobs(world, user);

export const handleCountWaiting = ({ world }) => overview.countWaiting(world);

export const handleSearchJobs = ({ world, user, input }) =>
	jobDetails.search(world, user, input);

export const handleReadJob = ({ world, user, params }) =>
	jobDetails.read(world, user, params.id);

export const handleCancelJob = ({ world, user, params, input }) =>
	jobDesk.cancel(world, user, params.id, input);

export const handleReassignJob = ({ world, user, params, input }) =>
	jobDesk.reassign(world, user, params.id, input);

export const handleDismissJob = ({ world, user, params, input }) =>
	jobDesk.dismiss(world, user, params.id, input);

export const handleSearchDrivers = ({ world, input }) => driverDesk.search(world, input);

export const handleReadDriver = ({ world, params }) => driverDesk.read(world, params.id);

export const handleSetVerification = ({ world, user, params, input }) =>
	driverDesk.review(world, user, params.id, input);

export const handleListLedger = ({ world, params, input }) =>
	earnings.listEntries(world, params.id, input);

export const handleListTariffs = async ({ world }) =>
	wholeList(await tariffs.list(world));

export const handleSaveTariff = ({ world, user, params, input }) =>
	tariffs.save(world, user, params.service, input);

export const handleListDisputes = ({ world, input }) => claims.listDisputes(world, input);

export const handleResolveDispute = ({ world, user, params, input }) =>
	claims.resolveDispute(world, user, params.id, input);

export const handleListDebts = ({ world, input }) => claims.listDebts(world, input);

export const handleCloseDebt = ({ world, user, params, input }) =>
	claims.closeDebt(world, user, params.id, input);

export const handleListDeletions = ({ world, input }) =>
	overview.listDeletions(world, input);

export const handleListActions = ({ world, input }) => overview.listActions(world, input);
