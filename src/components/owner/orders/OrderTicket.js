import { isAwaitingService } from "@hanjari/functions/domain/ownerQueues";
import { useTranslation } from "react-i18next";
import { useMarkOrderServed } from "../../../queries/barOrders";
import { useBarReservations } from "../../../queries/barReservations";
import Card from "../../common/Card";
import Notice from "../../common/Notice";
import OrderLines from "../../common/OrderLines";
import ActionRow from "../ActionRow";
import OrderHeading from "./OrderHeading";
import WaitingTimeBadge from "./WaitingTimeBadge";

/** A paid order in the queue to serve. */
const OrderTicket = ({ order, onRefund }) => {
	const { t } = useTranslation();
	const serving = useMarkOrderServed();
	const { data: isTableClosed } = useBarReservations(
		(reservations) => !reservations.some(({ id }) => id === order.sessionId),
	);

	return (
		<Card>
			<OrderHeading
				order={order}
				subtitle={isTableClosed && t("owner.orders.tableClosed")}
				trailing={<WaitingTimeBadge since={order.paidAt} />}
			/>
			<OrderLines order={order} />
			{isAwaitingService(order) ? (
				<ActionRow
					label={t("owner.orders.served")}
					mutation={serving}
					variables={{ orderId: order.id }}
					secondaryLabel={t("owner.refund.open")}
					onSecondaryPress={() => onRefund(order)}
				/>
			) : (
				<Notice
					tone="warning"
					icon="hourglass-outline"
					title={t("owner.refund.pending")}
					message={t("owner.refund.pendingMessage")}
				/>
			)}
		</Card>
	);
};

export default OrderTicket;
