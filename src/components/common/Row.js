import { StyleSheet } from "react-native";
import Stack from "./Stack";

/** A Stack that runs horizontally, with its children centred vertically. */
const Row = ({ isWrapping = false, style, ...stackProps }) => (
	<Stack
		style={[styles.row, isWrapping && styles.wrapping, style]}
		{...stackProps}
	/>
);

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	wrapping: { flexWrap: "wrap" },
});

export default Row;
