import { calculateBudgetExcessKrw } from "@hanjari/functions/domain/budget";
import { OrderStatus } from "@hanjari/functions/domain/enums";
import {
	calculatePaidTotalKrw,
	calculateTotalKrw,
} from "@hanjari/functions/domain/orders";
import { useTranslation } from "react-i18next";
import { useBudgetKrw } from "../../../queries/budget";
import { formatKrw } from "../../../utils/formatters";
import IconCaption from "../IconCaption";
import OrderProblemCaption from "./OrderProblemCaption";

/** What the guest should know before the next swipe. `orders` is newest first. */
const CheckoutNotices = ({ cart, orders }) => {
	const { t } = useTranslation();
	const isUnconfirmed =
		cart.unconfirmedOrderId !== null && cart.items.length > 0;
	const excessKrw = calculateBudgetExcessKrw({
		budgetKrw: useBudgetKrw(),
		spentKrw: calculatePaidTotalKrw(orders),
		cartKrw: calculateTotalKrw(cart.items),
	});
	const reportedOrder =
		orders.find(({ status }) => status === OrderStatus.PENDING) ?? orders[0];

	return (
		<>
			{isUnconfirmed && (
				<IconCaption
					icon="help-circle"
					color="warning"
					text={t("cart.unconfirmed")}
				/>
			)}
			{!isUnconfirmed && reportedOrder && (
				<OrderProblemCaption order={reportedOrder} />
			)}
			{excessKrw > 0 && (
				<IconCaption
					icon="wallet-outline"
					color="warning"
					text={t("budget.exceeded", { amount: formatKrw(excessKrw) })}
				/>
			)}
		</>
	);
};

export default CheckoutNotices;
