import { StyleSheet } from "react-native";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Row from "../common/Row";

/** A remark that takes less room than a Notice. */
const IconCaption = ({ icon, color = "onSurfaceVariant", text }) => (
	<Row gap="sm" accessible aria-live="polite">
		<Icon name={icon} size={16} color={color} />
		<AppText variant="caption" color={color} style={styles.text}>
			{text}
		</AppText>
	</Row>
);

const styles = StyleSheet.create({
	text: { flexShrink: 1 },
});

export default IconCaption;
