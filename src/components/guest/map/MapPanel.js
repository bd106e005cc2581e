import { StyleSheet } from "react-native";
import { useStyles } from "../../../utils/styles/theme";
import Card from "../../common/Card";

/** A Card with an outline, because the dark map is nearly the colour of a surface. */
const MapPanel = ({ style, children }) => {
	const styles = useStyles(createStyles);
	return (
		<Card aria-live="polite" style={[styles.panel, style]}>
			{children}
		</Card>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		panel: {
			borderWidth: 1,
			borderColor: colors.border,
			boxShadow: `0 6px 18px -6px ${colors.scrim}`,
		},
	});

export default MapPanel;
