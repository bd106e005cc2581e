import { StyleSheet } from "react-native";
import AppText from "./AppText";
import Row from "./Row";
import Stack from "./Stack";

/** Figures side by side. `stats` is an array of `{ value, label }`. */
const StatRow = ({ stats, variant = "title" }) => (
	<Row gap="sm" style={styles.row}>
		{stats.map(({ value, label }) => (
			<Stack key={label} accessible style={styles.stat}>
				<AppText variant={variant} align="center">
					{value}
				</AppText>
				<AppText variant="small" color="onSurfaceVariant" align="center">
					{label}
				</AppText>
			</Stack>
		))}
	</Row>
);

const styles = StyleSheet.create({
	row: { alignItems: "flex-start" },
	stat: { flexGrow: 1, flexShrink: 1, gap: 2 },
});

export default StatRow;
