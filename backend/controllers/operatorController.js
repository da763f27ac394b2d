export const handleListTrucks = ({ services }) => services.overview.listTrucks();

export const handleSetVerification = ({ services, user, params, input }) =>
	services.duty.setVerification(user, params.id, input);

export const handleSaveTariff = ({ services, user, params, input }) =>
	services.tariffs.save(user, params.service, input);
