import { StyleSheet, View } from "react-native";
import { RADIUS, useStyles } from "../../utils/styles/theme";
import Icon from "../common/Icon";

export const TAB_ICON_SIZE = { width: 44, height: 30 };

const OwnerTabIcon = ({ name, isActive }) => {
	const styles = useStyles(createStyles);
	return (
		<View style={[styles.frame, isActive && styles.active]}>
			<Icon
				name={isActive ? name : `${name}-outline`}
				size={isActive ? 20 : 23}
				color={isActive ? "onPrimary" : "onSurfaceVariant"}
			/>
		</View>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		frame: {
			...TAB_ICON_SIZE,
			alignItems: "center",
			justifyContent: "center",
			borderRadius: RADIUS.sm,
		},
		active: { backgroundColor: colors.primary },
	});

export default OwnerTabIcon;
