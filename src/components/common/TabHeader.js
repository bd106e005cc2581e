import { StyleSheet } from "react-native";
import { SPACING } from "../../utils/styles/theme";
import AppText from "./AppText";
import Caption from "./Caption";
import Row from "./Row";
import Stack from "./Stack";

/** The header of a tab's root screen: a large title under an optional overline. */
const TabHeader = ({ overline, title, color, action }) => (
	<Row gap="md" style={styles.header}>
		<Stack isFlexible>
			{Boolean(overline) && <Caption numberOfLines={1}>{overline}</Caption>}
			<AppText variant="headline" color={color} role="heading">
				{title}
			</AppText>
		</Stack>
		{action}
	</Row>
);

const styles = StyleSheet.create({
	header: {
		minHeight: 60,
		paddingHorizontal: SPACING.gutter,
		paddingVertical: SPACING.sm,
	},
});

export default TabHeader;
