import { Text } from "react-native";
import {
	MAX_FONT_SCALE,
	TEXT_VARIANTS,
	useColors,
} from "../../utils/styles/theme";

/** `variant` is a key of TEXT_VARIANTS and `color` is a colour token's name. */
const AppText = ({
	variant = "body",
	color = "onSurface",
	align,
	style,
	...textProps
}) => {
	const colors = useColors();
	return (
		<Text
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			lineBreakStrategyIOS="hangul-word"
			style={[
				TEXT_VARIANTS[variant],
				{ color: colors[color], textAlign: align },
				style,
			]}
			{...textProps}
		/>
	);
};

export default AppText;
