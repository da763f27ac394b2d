export const fo = {
	endings: "gøta g, vegur v",
	floors: "hædd",
	crossings: "og",
	trades: {
		repair: "verkstaður, bilverkstaður",
		fuel: "bensinstøð",
		parking: "parkering, parkeringspláss",
		hospital: "sjúkrahús",
		pharmacy: "apotek",
		airport: "flogvøllur",
	},
};
