import { StyleSheet } from "react-native";
import { formatKrw } from "../../utils/formatters";
import AppText from "./AppText";
import Row from "./Row";
import Stack from "./Stack";

/** An order's items and its note, which by default stands out for staff. */
const OrderLines = ({
	order,
	shouldShowPrices = false,
	noteColor = "error",
}) => (
	<Stack gap="xs">
		{order.items.map(({ menuItemId, name, qty, unitPrice }) => (
			<Row key={menuItemId} gap="sm" accessible style={styles.line}>
				<AppText style={styles.name}>{name}</AppText>
				<AppText variant="bodyStrong">{`× ${qty}`}</AppText>
				{shouldShowPrices && (
					<AppText align="right" style={styles.price}>
						{formatKrw(qty * unitPrice)}
					</AppText>
				)}
			</Row>
		))}
		{Boolean(order.note) && (
			<AppText variant="caption" color={noteColor}>
				{order.note}
			</AppText>
		)}
	</Stack>
);

const styles = StyleSheet.create({
	line: { alignItems: "flex-start" },
	name: { flex: 1 },
	price: { minWidth: 72 },
});

export default OrderLines;
