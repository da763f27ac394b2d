import { wholeList } from "../services/support/pick.js";

export const handleListTrucks = ({ services }) => services.overview.listTrucks();

export const handleListLiveJobs = ({ services, user }) =>
	services.overview.listLiveJobs(user);

export const handleCountWaiting = ({ services }) => services.overview.countWaiting();

export const handleSearchJobs = ({ services, user, input }) =>
	services.jobFiles.search(user, input);

export const handleReadJob = ({ services, user, params }) =>
	services.jobFiles.read(user, params.id);

export const handleCancelJob = ({ services, user, params, input }) =>
	services.jobDesk.cancel(user, params.id, input);

export const handleReassignJob = ({ services, user, params, input }) =>
	services.jobDesk.reassign(user, params.id, input);

export const handleSearchDrivers = ({ services, input }) =>
	services.driverDesk.search(input);

export const handleReadDriver = ({ services, params }) =>
	services.driverDesk.read(params.id);

export const handleSetVerification = ({ services, user, params, input }) =>
	services.driverDesk.review(user, params.id, input);

export const handleListLedger = ({ services, params, input }) =>
	services.earnings.listEntries(params.id, input);

export const handleRecordTransfer = ({ services, user, params, input }) =>
	services.driverDesk.recordTransfer(user, params.id, input);

export const handleListTariffs = async ({ services }) =>
	wholeList(await services.tariffs.list());

export const handleSaveTariff = ({ services, user, params, input }) =>
	services.tariffs.save(user, params.service, input);

export const handleListDisputes = ({ services, input }) =>
	services.claims.listDisputes(input);

export const handleResolveDispute = ({ services, user, params, input }) =>
	services.claims.resolveDispute(user, params.id, input);

export const handleListDebts = ({ services, input }) => services.claims.listDebts(input);

export const handleCloseDebt = ({ services, user, params, input }) =>
	services.claims.closeDebt(user, params.id, input);

export const handleListDeletions = ({ services, input }) =>
	services.overview.listDeletions(input);

export const handleListActions = ({ services, input }) =>
	services.overview.listActions(input);
