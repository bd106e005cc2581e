import { StyleSheet, View } from "react-native";
import { RADIUS, useStyles } from "../../../utils/styles/theme";

const UnreadDot = ({ style }) => {
	const styles = useStyles(createStyles);
	return <View style={[styles.dot, style]} />;
};

const createStyles = (colors) =>
	StyleSheet.create({
		dot: {
			width: 8,
			height: 8,
			borderRadius: RADIUS.full,
			backgroundColor: colors.accent,
		},
	});

export default UnreadDot;
