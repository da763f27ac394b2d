import * as geo from "../services/geo/geo.js";
import * as serviceCentres from "../services/geo/serviceCentres.js";

export const handleSearch = ({ world, input }) => geo.search(world, input);

export const handleReverse = ({ world, input }) => geo.describe(world, input);

export const handleRoute = ({ world, input }) => geo.route(world, input);

export const handleListServiceCentres = ({ world, input }) =>
	serviceCentres.list(world, input);

export const handleMapStyle = ({ world, input, request }) =>
	geo.mapStyle(world, {
		theme: input.theme,
		tileUrl: `${request.protocol}://${request.host}/map/tiles/{z}/{x}/{y}.pbf`,
	});

export const handleMapTile = async ({ world, params, response }) => {
	const tile = await geo.mapTile(world, params);
	response.set("Cache-Control", "public, max-age=600");
	if (!tile) return;
	response.type("application/vnd.mapbox-vector-tile").set("Content-Encoding", "gzip");
	response.send(tile);
};
