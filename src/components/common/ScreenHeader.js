import { StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE, SPACING } from "../../utils/styles/theme";
import AppText from "./AppText";
import BackButton from "./BackButton";
import Row from "./Row";

/** The header of a pushed screen: Back, a centred title and an optional action. */
const ScreenHeader = ({ title, action }) => (
	<Row style={styles.header}>
		<BackButton />
		<AppText
			variant="subtitle"
			role="heading"
			align="center"
			numberOfLines={1}
			ellipsizeMode="middle"
			style={styles.title}
		>
			{title}
		</AppText>
		<View style={styles.action}>{action}</View>
	</Row>
);

const styles = StyleSheet.create({
	header: { minHeight: 52, paddingHorizontal: SPACING.sm },
	title: { flex: 1 },
	action: { minWidth: MIN_TARGET_SIZE },
});

export default ScreenHeader;
