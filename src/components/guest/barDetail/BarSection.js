import { StyleSheet } from "react-native";
import { SPACING } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Stack from "../../common/Stack";

/** A titled block inside a tab of Bar detail. */
const BarSection = ({ title, children }) => (
	<Stack gap="md" style={styles.section}>
		<AppText variant="title" role="heading">
			{title}
		</AppText>
		{children}
	</Stack>
);

const styles = StyleSheet.create({
	section: {
		paddingHorizontal: SPACING.gutter,
		paddingTop: SPACING.gutter,
		paddingBottom: SPACING.sm,
	},
});

export default BarSection;
