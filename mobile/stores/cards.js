import { useQuery } from "@tanstack/react-query";
import { api } from "../services/api";
import { showPage } from "../services/showPage";
import { serverUrlOf } from "./config";
import { queryClient } from "./queryClient";

const queryKey = ["cards"];
const refreshCards = () => queryClient.invalidateQueries({ queryKey });

/** Newest first. */
export const useCards = () =>
	useQuery({ queryKey, queryFn: async () => (await api.get("/cards")).items });

/** The card is typed on the processor's own page, so the app never sees its number. */
export const addCard = async () => {
	await showPage(api.post("/cards/setup").then(({ url }) => serverUrlOf(url)));
	await refreshCards();
};

/** Where the bank asks the customer to confirm a payment. */
export const showBankPage = url => showPage(serverUrlOf(url));

export const removeCard = async id => {
	await api.delete(`/cards/${encodeURIComponent(id)}`);
	await refreshCards();
};
