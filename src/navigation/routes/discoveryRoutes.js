import MapScreen from "../../screens/guest/MapScreen";
import SearchScreen from "../../screens/guest/SearchScreen";
import StationPickerScreen from "../../screens/guest/StationPickerScreen";

export const DISCOVERY_ROUTES = {
	Search: SearchScreen,
	StationPicker: StationPickerScreen,
	Map: MapScreen,
};
