import { OrderStatus } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import { useRefundOrder } from "../../../queries/barOrders";
import { formatKrw, formatPoints } from "../../../utils/formatters";
import { showSuccessToast } from "../../../utils/toast";
import ConfirmSheet from "../../common/ConfirmSheet";
import OrderLines from "../../common/OrderLines";
import OrderHeading from "./OrderHeading";

const RefundSheet = ({ order, onClose }) => {
	const { t } = useTranslation();
	const amounts = {
		total: formatKrw(order.totalKrw),
		cardAmount: formatKrw(order.cardChargedKrw),
		points: formatPoints(order.pointsUsed),
	};
	const refund = useRefundOrder({
		onSuccess: ({ status }) => {
			if (status === OrderStatus.REFUNDED)
				showSuccessToast(t("owner.refund.completed", amounts));
		},
	});

	return (
		<ConfirmSheet
			title={t("owner.refund.title")}
			message={t(
				order.pointsUsed > 0
					? "owner.refund.messageWithPoints"
					: "owner.refund.message",
				amounts,
			)}
			confirmLabel={t("owner.refund.confirm", amounts)}
			isLoading={refund.isPending || refund.isSuccess}
			onConfirm={() => refund.mutate({ orderId: order.id })}
			onClose={onClose}
		>
			<OrderHeading order={order} />
			<OrderLines order={order} shouldShowPrices />
		</ConfirmSheet>
	);
};

export default RefundSheet;
