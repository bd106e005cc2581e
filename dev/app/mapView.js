import { Platform } from "react-native";

// Each MapLibre library throws when it is evaluated on the other's platform.
export const MapView =
	Platform.OS === "web"
		? require("./BrowserMapView").default
		: require("../../src/services/mapView").MapView;
