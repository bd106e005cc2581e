import { StyleSheet } from "react-native";
import { formatNumber } from "../../../utils/formatters";
import { MIN_TARGET_SIZE, SPACING } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Caption from "../../common/Caption";
import Icon from "../../common/Icon";
import Row from "../../common/Row";
import Touchable from "../../common/Touchable";

/** `count` is undefined while the list loads. `action` is `{ label, accessibilityLabel, icon, onPress }`. */
const BarListHeading = ({ title, count, action }) => (
	<Row gap="sm" style={styles.heading}>
		<AppText variant="title" role="heading" style={styles.title}>
			{title}
			{count !== undefined && (
				<AppText
					variant="title"
					color="primary"
				>{` ${formatNumber(count)}`}</AppText>
			)}
		</AppText>
		{action && (
			<Touchable
				aria-label={action.accessibilityLabel}
				onPress={action.onPress}
				style={styles.action}
			>
				<Caption>{action.label}</Caption>
				<Icon name={action.icon} size={14} color="onSurfaceVariant" />
			</Touchable>
		)}
	</Row>
);

const styles = StyleSheet.create({
	heading: { minHeight: MIN_TARGET_SIZE, marginVertical: -SPACING.sm },
	title: { flex: 1 },
	action: {
		minHeight: MIN_TARGET_SIZE,
		flexDirection: "row",
		alignItems: "center",
		gap: 2,
	},
});

export default BarListHeading;
