export { MapCamera } from "./MapCamera";
export { CentrePin, DropOffMarker, PickupMarker, TruckMarker } from "./Markers";
export { RegionMap } from "./RegionMap";
export { pointsOf, squareAround } from "./shapes";
export { RadiusCircle, RouteLine } from "./Lines";
export { TripMap } from "./TripMap";
