import { Linking, Platform } from "react-native";
import { showErrorToast } from "./toast";

const openUrl = async (url) => {
	try {
		await Linking.openURL(url);
	} catch (error) {
		showErrorToast(error);
	}
};

export const openDirections = ({ name, lat, lng }) =>
	openUrl(
		Platform.OS === "ios"
			? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=w`
			: `geo:${lat},${lng}?q=${lat},${lng}(${encodeURIComponent(name)})`,
	);

export const openDialer = ({ phone }) =>
	openUrl(`tel:${phone.replace(/[^\d+]/g, "")}`);
