import { useQuery } from "@tanstack/react-query";
import { api } from "../services/api";
import { queryClient } from "./queryClient";

const queryKey = ["vehicles"];

/** The customer's vehicles, last used first. */
export const useVehicles = () =>
	useQuery({ queryKey, queryFn: async () => (await api.get("/vehicles")).items });

const updateList = change => {
	queryClient.setQueryData(queryKey, (vehicles = []) => change(vehicles));
	queryClient.invalidateQueries({ queryKey });
};

export const saveVehicle = async (values, id) => {
	const saved = await (id
		? api.put(`/vehicles/${id}`, values)
		: api.post("/vehicles", values));
	updateList(list =>
		id ? list.map(old => (old.id === id ? saved : old)) : [saved, ...list],
	);
	return saved;
};

export const deleteVehicle = async id => {
	await api.delete(`/vehicles/${id}`);
	updateList(list => list.filter(vehicle => vehicle.id !== id));
};
