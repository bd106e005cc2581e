import { listOutdatedLines } from "@hanjari/functions/domain/cart";
import { OrderStatus } from "@hanjari/functions/domain/enums";
import {
	MAX_ORDER_LINE_COUNT,
	MAX_ORDER_NOTE_LENGTH,
} from "@hanjari/functions/domain/limits";
import {
	calculateTotalKrw,
	orderNoteSchema,
} from "@hanjari/functions/domain/orders";
import { calculateOrderPayment } from "@hanjari/functions/domain/points";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../../context/AccountContext";
import { useCart } from "../../../context/guest/CartContext";
import {
	useCartSettlement,
	useIsPaying,
	usePayCart,
} from "../../../queries/orders";
import { formatKrw } from "../../../utils/formatters";
import { showSuccessToast } from "../../../utils/toast";
import Footer from "../../common/Footer";
import SwipeSlider from "../../common/SwipeSlider";
import CheckoutNotices from "./CheckoutNotices";
import CheckoutSummary from "./CheckoutSummary";
import MenuChangePrompt from "./MenuChangePrompt";

const getDisabledReason = ({ items, note }, t) => {
	if (items.length === 0) return t("cart.empty");
	if (items.length > MAX_ORDER_LINE_COUNT)
		return t("cart.lineLimit", { limit: MAX_ORDER_LINE_COUNT });
	if (!orderNoteSchema.isValidSync(note))
		return t("cart.noteLimit", { limit: MAX_ORDER_NOTE_LENGTH });
	return null;
};

const createCheckout = (cart, pointsBalance) => ({
	cart,
	pointsBalance,
	payment: calculateOrderPayment({
		totalKrw: calculateTotalKrw(cart.items),
		pointsBalance,
		shouldSpendPoints: cart.shouldSpendPoints,
	}),
});

const CheckoutFooter = ({ menuItems, orders }) => {
	const { t } = useTranslation();
	const { user } = useAccount();
	const cart = useCart();
	const isPaying = useIsPaying();
	const cartPayment = usePayCart({
		onSuccess: ({ status }) => {
			if (status === OrderStatus.PAID) showSuccessToast(t("cart.paid"));
		},
	});
	useCartSettlement(cart, orders);

	// The server holds the points during the charge, which must not change the amount shown.
	const checkout = cartPayment.isPending
		? cartPayment.variables
		: createCheckout(cart, user.pointsBalance);
	const { cardChargedKrw } = checkout.payment;
	const outdatedLines = listOutdatedLines(cart, menuItems);

	if (outdatedLines.length > 0 && !isPaying) {
		return (
			<Footer>
				<MenuChangePrompt outdatedLines={outdatedLines} menuItems={menuItems} />
			</Footer>
		);
	}

	return (
		<Footer>
			{!isPaying && <CheckoutNotices cart={cart} orders={orders} />}
			<CheckoutSummary {...checkout} />
			<SwipeSlider
				label={
					cardChargedKrw > 0
						? t("cart.swipeToPay", { amount: formatKrw(cardChargedKrw) })
						: t("cart.swipeToPayWithPoints")
				}
				pendingLabel={t("cart.paying")}
				disabledReason={
					isPaying ? t("cart.paying") : getDisabledReason(cart, t)
				}
				onComplete={() => cartPayment.mutateAsync(checkout)}
			/>
		</Footer>
	);
};

export default CheckoutFooter;
