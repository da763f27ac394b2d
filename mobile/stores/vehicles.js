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

export const addVehicle = async vehicle => {
	const saved = await api.post("/vehicles", vehicle);
	updateList(list => [saved, ...list.filter(({ id }) => id !== saved.id)]);
	return saved;
};

export const changeVehicle = async (id, values) => {
	const saved = await api.put(`/vehicles/${id}`, values);
	updateList(list => list.map(old => (old.id === id ? saved : old)));
	return saved;
};

export const deleteVehicle = async id => {
	await api.delete(`/vehicles/${id}`);
	updateList(list => list.filter(vehicle => vehicle.id !== id));
};
