import { useWindowDimensions } from "react-native";

const HEIGHT_TO_WIDTH_RATIO = 0.69;
const MAX_WINDOW_HEIGHT_RATIO = 0.33;

/** Returns the size of the photo at the top of Bar detail. */
export const useBarPhotoSize = () => {
	const { width, height } = useWindowDimensions();
	return {
		width,
		height: Math.round(
			Math.min(width * HEIGHT_TO_WIDTH_RATIO, height * MAX_WINDOW_HEIGHT_RATIO),
		),
	};
};
