import { useColors, useIsDarkTheme } from "../../utils/styles/theme";
import Card from "../common/Card";

/** A navy card in both themes. Its content takes the `onBrand` colours. */
const BrandCard = ({ style, ...cardProps }) => {
	const colors = useColors();
	const backgroundColor = useIsDarkTheme()
		? colors.primaryContainer
		: colors.primary;
	return <Card style={[{ backgroundColor }, style]} {...cardProps} />;
};

export default BrandCard;
