import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../utils/styles/theme";

/** Lays `children` out in four equal columns. */
const TileGrid = ({ children, ...viewProps }) => (
	<View style={styles.grid} {...viewProps}>
		{Children.map(children, (tile) => (
			<View style={styles.cell}>{tile}</View>
		))}
	</View>
);

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
	cell: { width: "25%", padding: SPACING.xs },
});

export default TileGrid;
