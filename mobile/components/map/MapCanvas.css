/* Keeps the map data's credit above a sheet that covers the foot of the map. */
.maplibregl-map .maplibregl-ctrl-bottom-right {
	bottom: var(--credit-lift);
	font-size: 10px;
}

.maplibregl-map .maplibregl-ctrl-attrib a {
	text-decoration: underline;
}
