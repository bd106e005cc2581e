import { OrderStatus } from "@hanjari/functions/domain/enums";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatKrw, formatTime } from "../../../utils/formatters";
import AppText from "../../common/AppText";
import Card from "../../common/Card";
import Divider from "../../common/Divider";
import OrderLines from "../../common/OrderLines";
import OrderStatusBadge from "../../common/OrderStatusBadge";
import Row from "../../common/Row";
import Stack from "../../common/Stack";
import AmountRow from "./AmountRow";
import OrderProblemCaption from "./OrderProblemCaption";
import PaymentBreakdown from "./PaymentBreakdown";
import RefillCartChip from "./RefillCartChip";

const ReceiptOrderCard = ({ order, isTableOpen }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const returnToTable = () =>
		navigation.popTo("TableSession", { reservationId: order.sessionId });

	return (
		<Card>
			<Row gap="sm" isWrapping>
				<AppText variant="subtitle" role="heading">
					{t("receipt.orderNumber", { orderNumber: order.orderNumber })}
				</AppText>
				<AppText variant="caption" color="onSurfaceVariant" style={styles.time}>
					{formatTime(order.createdAt)}
				</AppText>
				<OrderStatusBadge order={order} />
			</Row>
			<OrderLines order={order} shouldShowPrices noteColor="onSurfaceVariant" />
			<Divider />
			<Stack gap="xs">
				<AmountRow
					label={t("receipt.total")}
					amount={formatKrw(order.totalKrw)}
					isTotal
				/>
				{order.status === OrderStatus.PAID && (
					<PaymentBreakdown payment={order} />
				)}
			</Stack>
			<OrderProblemCaption order={order} />
			{isTableOpen && (
				<RefillCartChip
					order={order}
					onRefill={returnToTable}
					style={styles.refillChip}
				/>
			)}
		</Card>
	);
};

const styles = StyleSheet.create({
	time: { flexGrow: 1 },
	refillChip: { alignSelf: "flex-end" },
});

export default ReceiptOrderCard;
