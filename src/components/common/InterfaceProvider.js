import { ActionSheetProvider } from "@expo/react-native-action-sheet";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { MD3DarkTheme, MD3LightTheme, ThemeProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { DARK_COLORS, LIGHT_COLORS } from "../../utils/styles/colors";
import { FONTS, useIsDarkTheme } from "../../utils/styles/theme";
import { ToastProvider } from "./ToastProvider";

const FONT_FILES = {
	...Ionicons.font,
	[FONTS.regular]: require("../../../assets/fonts/Pretendard-Regular.otf"),
	[FONTS.semiBold]: require("../../../assets/fonts/Pretendard-SemiBold.otf"),
	[FONTS.bold]: require("../../../assets/fonts/Pretendard-Bold.otf"),
};

const extendPaperTheme = (theme, colors) => ({
	...theme,
	colors: { ...theme.colors, ...colors },
});
const LIGHT_PAPER_THEME = extendPaperTheme(MD3LightTheme, LIGHT_COLORS);
const DARK_PAPER_THEME = extendPaperTheme(MD3DarkTheme, DARK_COLORS);

/** Provides fonts, gestures, safe areas, the keyboard, sheets and toasts. */
const InterfaceProvider = ({ children }) => {
	const isDarkTheme = useIsDarkTheme();
	const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
	if (!areFontsLoaded && !fontError) return null;

	return (
		<GestureHandlerRootView>
			<SafeAreaProvider>
				<KeyboardProvider>
					<ThemeProvider
						theme={isDarkTheme ? DARK_PAPER_THEME : LIGHT_PAPER_THEME}
					>
						<ToastProvider>
							<ActionSheetProvider>
								{/* This provider takes exactly one child. */}
								<>{children}</>
							</ActionSheetProvider>
						</ToastProvider>
					</ThemeProvider>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
};

export default InterfaceProvider;
