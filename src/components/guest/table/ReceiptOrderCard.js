import { OrderStatus } from "@hanjari/functions/domain/enums";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatKrw, formatTime } from "../../../utils/formatters";
import Caption from "../../common/Caption";
import Card from "../../common/Card";
import Divider from "../../common/Divider";
import OrderLines from "../../common/OrderLines";
import OrderStatusBadge from "../../common/OrderStatusBadge";
import Row from "../../common/Row";
import SectionTitle from "../../common/SectionTitle";
import Stack from "../../common/Stack";
import ValueRow from "../../common/ValueRow";
import OrderProblemCaption from "./OrderProblemCaption";
import PaymentBreakdown from "./PaymentBreakdown";
import RefillCartChip from "./RefillCartChip";

const UNCHARGED_STATUSES = [OrderStatus.FAILED, OrderStatus.REFUNDED];

const ReceiptOrderCard = ({ order, isTableOpen }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const returnToTable = () =>
		navigation.popTo("TableSession", { reservationId: order.sessionId });

	return (
		<Card>
			<Row gap="sm" isWrapping>
				<SectionTitle>
					{t("receipt.orderNumber", { orderNumber: order.orderNumber })}
				</SectionTitle>
				<Caption style={styles.time}>{formatTime(order.createdAt)}</Caption>
				<OrderStatusBadge order={order} />
			</Row>
			<OrderLines order={order} shouldShowPrices noteColor="onSurfaceVariant" />
			<Divider />
			<Stack gap="xs">
				<ValueRow
					label={t("receipt.total")}
					value={formatKrw(order.totalKrw)}
					variant={
						UNCHARGED_STATUSES.includes(order.status) ? "voidTotal" : "total"
					}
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
