import { OrderStatus } from "@hanjari/functions/domain/enums";
import { isRefundable } from "@hanjari/functions/domain/ownerQueues";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatKrw, formatTime } from "../../../utils/formatters";
import AppText from "../../common/AppText";
import Button from "../../common/Button";
import Card from "../../common/Card";
import Divider from "../../common/Divider";
import OrderLines from "../../common/OrderLines";
import OrderStatusBadge from "../../common/OrderStatusBadge";
import QueryList from "../../common/QueryList";
import Row from "../../common/Row";
import Stack from "../../common/Stack";
import QueueSkeleton from "../QueueSkeleton";
import { useSelectedRecord } from "../useSelectedRecord";
import OrderHeading from "./OrderHeading";
import RefundSheet from "./RefundSheet";

const ChargedOrderCard = ({ order, onRefund }) => {
	const { t } = useTranslation();
	const isRefunded = order.status === OrderStatus.REFUNDED;
	return (
		<Card>
			<OrderHeading
				order={order}
				subtitle={formatTime(order.paidAt)}
				trailing={<OrderStatusBadge order={order} />}
			/>
			<OrderLines order={order} shouldShowPrices />
			<Divider />
			<Row gap="sm">
				{isRefundable(order) && (
					<Button
						label={t("owner.refund.open")}
						variant="neutral"
						isCompact
						onPress={() => onRefund(order)}
					/>
				)}
				<Stack isFlexible>
					<AppText
						variant="title"
						align="right"
						color={isRefunded ? "onSurfaceVariant" : "onSurface"}
						style={isRefunded && styles.refunded}
					>
						{formatKrw(order.totalKrw)}
					</AppText>
				</Stack>
			</Row>
		</Card>
	);
};

/** The paid and refunded orders of `query` under `header`, each with its refund action. */
const ChargedOrderList = ({ query, header, emptyState }) => {
	const refund = useSelectedRecord(query.data?.filter(isRefundable));
	return (
		<>
			<QueryList
				query={query}
				skeleton={<QueueSkeleton />}
				ListHeaderComponent={header}
				emptyState={emptyState}
				renderItem={({ item }) => (
					<ChargedOrderCard order={item} onRefund={refund.selectRecord} />
				)}
			/>
			{refund.record && (
				<RefundSheet order={refund.record} onClose={refund.clearSelection} />
			)}
		</>
	);
};

const styles = StyleSheet.create({
	refunded: { textDecorationLine: "line-through" },
});

export default ChargedOrderList;
