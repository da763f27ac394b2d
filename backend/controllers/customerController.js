import * as vehicles from "../services/accounts/vehicles.js";
import * as history from "../services/jobs/history.js";
import * as serviceTiles from "../services/jobs/serviceTiles.js";
import * as cards from "../services/payments/cards.js";

export const handleListServices = ({ world, user, input }) =>
	serviceTiles.list(world, user, input);

export const handleReadSpending = ({ world, user }) =>
	history.summariseSpending(world, user);

export const handleListVehicles = ({ world, user }) => vehicles.list(world, user);

export const handleAddVehicle = ({ world, user, input }) =>
	vehicles.add(world, user, input);

export const handleChangeVehicle = ({ world, user, params, input }) =>
	vehicles.change(world, user, params.id, input);

export const handleRemoveVehicle = ({ world, user, params }) =>
	vehicles.remove(world, user, params.id);

export const handleListCards = ({ world, user }) => cards.list(world, user);

export const handleStartCardSetup = ({ world, user }) => cards.startSetup(world, user);

export const handleRemoveCard = ({ world, user, params }) =>
	cards.remove(world, user, params.id);
