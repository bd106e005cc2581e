import { OrderStatus } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import Badge from "./Badge";

const TONE_BY_STATE = {
	pending: "warning",
	paid: "primary",
	served: "success",
	failed: "error",
	refunding: "warning",
	refunded: "neutral",
};

const getOrderState = ({ status, refundRequestedAt, servedAt }) => {
	if (status !== OrderStatus.PAID) return status;
	if (refundRequestedAt) return "refunding";
	return servedAt ? "served" : status;
};

const OrderStatusBadge = ({ order }) => {
	const { t } = useTranslation();
	const state = getOrderState(order);
	return (
		<Badge label={t(`orderStates.${state}`)} tone={TONE_BY_STATE[state]} />
	);
};

export default OrderStatusBadge;
