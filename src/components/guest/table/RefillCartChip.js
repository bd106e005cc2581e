import { refillCart } from "@hanjari/functions/domain/cart";
import { OrderStatus } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import { useUpdateCart } from "../../../context/guest/CartContext";
import { showSuccessToast } from "../../../utils/toast";
import Chip from "../../common/Chip";

/** "Same again", or "Retry" for a failed order. Either way, paying takes a new swipe. */
const RefillCartChip = ({ order, onRefill, style }) => {
	const { t } = useTranslation();
	const updateCart = useUpdateCart();
	// A guest who takes a pending order for a lost one would pay twice.
	if (order.status === OrderStatus.PENDING) return null;

	const handlePress = () => {
		updateCart((cart) => refillCart(cart, order));
		showSuccessToast(t("table.refilled"));
		onRefill?.();
	};

	const hasFailed = order.status === OrderStatus.FAILED;
	return (
		<Chip
			icon="refresh"
			label={t(hasFailed ? "common.retry" : "table.sameAgain")}
			onPress={handlePress}
			style={style}
		/>
	);
};

export default RefillCartChip;
