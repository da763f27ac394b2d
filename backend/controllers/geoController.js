export const handleSearch = ({ services, input }) => services.geo.search(input);

export const handleReverse = ({ services, input }) => services.geo.describe(input);

export const handleRoute = ({ services, input }) => services.geo.route(input);

export const handleListServiceCentres = ({ services, input }) =>
	services.geo.listServiceCentres(input);

export const handleMapStyle = ({ services, input, request }) =>
	services.baseMap.style({
		theme: input.theme,
		tileUrl: `${request.protocol}://${request.host}/map/tiles/{z}/{x}/{y}.pbf`,
	});

export const handleMapTile = async ({ services, params: { z, x, y }, response }) => {
	const tile = await services.baseMap.tile(z, x, y);
	response.set("Cache-Control", "public, max-age=600");
	if (!tile) return;
	response.type("application/vnd.mapbox-vector-tile").set("Content-Encoding", "gzip");
	response.send(tile);
};
