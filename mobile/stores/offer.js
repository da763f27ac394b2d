import { api } from "../services/api";
import { createUserStore } from "./createStore";

/** The driver's pending Offer. `closedId` stops a late reply from reopening the last one. */
export const usePendingOffer = createUserStore({ offer: null, closedId: null });

export const closeOffer = id =>
	usePendingOffer.setState(({ offer }) => ({
		offer: offer?.id === id ? null : offer,
		closedId: id,
	}));

export const receiveOffer = offer => {
	if (offer.response !== "pending") closeOffer(offer.id);
	else if (offer.id !== usePendingOffer.getState().closedId) {
		usePendingOffer.setState({ offer });
	}
};

export const refreshOffer = async () => {
	const held = usePendingOffer.getState().offer;
	const [offer] = (await api.get("/driver/offers")).items;
	if (held && held.id !== offer?.id) closeOffer(held.id);
	if (offer) receiveOffer(offer);
};
