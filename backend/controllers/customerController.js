export const handleListServices = ({ services, user, input }) =>
	services.quotes.listServices(user, input);

export const handleReadSpending = ({ services, user }) =>
	services.history.summariseSpending(user);

export const handleListVehicles = ({ services, user }) => services.vehicles.list(user);

export const handleAddVehicle = ({ services, user, input }) =>
	services.vehicles.add(user, input);

export const handleChangeVehicle = ({ services, user, params, input }) =>
	services.vehicles.change(user, params.id, input);

export const handleRemoveVehicle = ({ services, user, params }) =>
	services.vehicles.remove(user, params.id);

export const handleListCards = ({ services, user }) => services.cards.list(user);

export const handleStartCardSetup = ({ services, user }) =>
	services.cards.startSetup(user);

export const handleRemoveCard = ({ services, user, params }) =>
	services.cards.remove(user, params.id);
