export const es = {
	spellings: "calle c cl, plaza pl pza, paseo po, carretera ctra, camino cno",
	fillers: "cerca",
	numberWords: "número, núm",
	units: "puerta, depto",
	floors: "planta",
	exits: "salida",
	markers: "pk",
	crossings: "y",
	trades: {
		repair: "taller, taller mecánico",
		tyres: "neumáticos",
		fuel: "gasolinera",
		charger: "punto de recarga, electrolinera",
		parking: "aparcamiento",
		station: "estación",
		airport: "aeropuerto",
	},
};
