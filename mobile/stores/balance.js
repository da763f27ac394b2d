import { api } from "../services/api";

/** What the company owes this person now. The `balance` is negative when they owe it. */
export const readBalance = async role => {
	if (role === "driver") return api.get("/driver/earnings");
	const { amount_owed, currency } = await api.get("/me/spending");
	return { balance: -amount_owed, currency };
};
