import { StyleSheet, View } from "react-native";
import { SPACING } from "../../utils/styles/theme";
import AppText from "./AppText";
import Caption from "./Caption";
import Icon from "./Icon";
import Stack from "./Stack";
import Touchable from "./Touchable";

/** A settings-style row. With `onPress` and no `trailing`, it ends in a chevron. */
const ListRow = ({
	icon,
	leading,
	title,
	subtitle,
	value,
	trailing,
	color = "onSurface",
	...containerProps
}) => {
	const isPressable = Boolean(containerProps.onPress);
	const Container = isPressable ? Touchable : View;
	return (
		<Container style={styles.row} {...containerProps}>
			{icon ? <Icon name={icon} size={22} color={color} /> : leading}
			<Stack isFlexible>
				<AppText color={color}>{title}</AppText>
				{Boolean(subtitle) && <Caption>{subtitle}</Caption>}
			</Stack>
			{Boolean(value) && (
				<AppText color="onSurfaceVariant" align="right" style={styles.value}>
					{value}
				</AppText>
			)}
			{trailing ??
				(isPressable && (
					<Icon name="chevron-forward" size={18} color="outline" />
				))}
		</Container>
	);
};

const styles = StyleSheet.create({
	row: {
		minHeight: 52,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingVertical: SPACING.sm,
	},
	value: { maxWidth: "45%" },
});

export default ListRow;
