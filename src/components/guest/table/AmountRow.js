import { StyleSheet } from "react-native";
import AppText from "../../common/AppText";
import Row from "../../common/Row";

const AmountRow = ({ label, amount, isTotal = false }) => (
	<Row gap="md" accessible>
		<AppText
			variant={isTotal ? "bodyStrong" : "caption"}
			color={isTotal ? "onSurface" : "onSurfaceVariant"}
			style={styles.label}
		>
			{label}
		</AppText>
		<AppText variant={isTotal ? "title" : "caption"}>{amount}</AppText>
	</Row>
);

const styles = StyleSheet.create({
	label: { flex: 1 },
});

export default AmountRow;
