import { summarizeOrders } from "@hanjari/functions/domain/receipt";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useBudgetKrw } from "../../../queries/budget";
import { formatKrw } from "../../../utils/formatters";
import { SPACING } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Caption from "../../common/Caption";
import Card from "../../common/Card";
import Divider from "../../common/Divider";
import Meter from "../../common/Meter";
import OrderStatusBadge from "../../common/OrderStatusBadge";
import Row from "../../common/Row";
import Touchable from "../../common/Touchable";
import BudgetSheet from "./BudgetSheet";
import RefillCartChip from "./RefillCartChip";

const LatestOrderRow = ({ order }) => (
	<Row gap="sm" style={styles.latestOrder}>
		<OrderStatusBadge order={order} />
		<AppText variant="caption" numberOfLines={1} style={styles.itemNames}>
			{order.items.map(({ name }) => name).join(", ")}
		</AppText>
		<RefillCartChip order={order} />
	</Row>
);

/** What the guest has paid, against their budget, and the latest of `orders`. */
const RunningTotalCard = ({ orders }) => {
	const { t } = useTranslation();
	const [isEditingBudget, setIsEditingBudget] = useState(false);
	const budgetKrw = useBudgetKrw();
	const hasBudget = budgetKrw !== null;
	const { orderCount, totalKrw } = summarizeOrders(orders);

	return (
		<Card isList>
			<Touchable
				accessibilityHint={t("budget.set")}
				onPress={() => setIsEditingBudget(true)}
				style={styles.total}
			>
				<Row isWrapping style={styles.amounts}>
					<Caption>{t("table.runningTotal", { count: orderCount })}</Caption>
					<AppText variant="subtitle">
						{formatKrw(totalKrw)}
						<AppText
							variant={hasBudget ? "caption" : "captionStrong"}
							color={hasBudget ? "onSurfaceVariant" : "primary"}
						>
							{` / ${hasBudget ? formatKrw(budgetKrw) : t("budget.set")}`}
						</AppText>
					</AppText>
				</Row>
				{hasBudget && <Meter ratio={totalKrw / budgetKrw} color="accent" />}
			</Touchable>
			{orders.length > 0 && (
				<>
					<Divider />
					<LatestOrderRow order={orders[0]} />
				</>
			)}
			{isEditingBudget && (
				<BudgetSheet
					budgetKrw={budgetKrw}
					onClose={() => setIsEditingBudget(false)}
				/>
			)}
		</Card>
	);
};

const styles = StyleSheet.create({
	total: { gap: SPACING.sm, paddingVertical: SPACING.md },
	amounts: { justifyContent: "space-between", columnGap: SPACING.sm },
	latestOrder: { minHeight: 50, paddingTop: SPACING.xs },
	itemNames: { flex: 1 },
});

export default RunningTotalCard;
