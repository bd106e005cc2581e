import { OrderStatus } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import IconCaption from "../IconCaption";

/** Explains a pending or failed order, and renders nothing for any other. */
const OrderProblemCaption = ({ order: { status, failureCode } }) => {
	const { t } = useTranslation();
	if (status === OrderStatus.PENDING)
		return <IconCaption icon="time" color="warning" text={t("cart.pending")} />;
	if (status !== OrderStatus.FAILED) return null;

	return (
		<IconCaption
			icon="alert-circle"
			color="error"
			text={t(`receipt.failures.${failureCode}`)}
		/>
	);
};

export default OrderProblemCaption;
