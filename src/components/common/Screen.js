import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "../../utils/styles/theme";
import OfflineBanner from "./OfflineBanner";
import { useBottomInset } from "./useBottomInset";

/**
 * The root of every screen: safe areas, `header` and the offline banner. An
 * `isFullBleed` screen draws under the status bar and places the banner itself.
 */
const Screen = ({
	header,
	background = "background",
	isFullBleed = false,
	children,
}) => {
	const colors = useColors();
	const { top, left, right } = useSafeAreaInsets();
	const paddingBottom = useBottomInset();

	return (
		<View
			style={{
				flex: 1,
				paddingTop: isFullBleed ? 0 : top,
				paddingLeft: left,
				paddingRight: right,
				paddingBottom,
				backgroundColor: colors[background],
			}}
		>
			{header}
			{!isFullBleed && <OfflineBanner />}
			{children}
		</View>
	);
};

export default Screen;
