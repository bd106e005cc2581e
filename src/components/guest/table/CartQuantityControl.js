import { setCartLine } from "@hanjari/functions/domain/cart";
import { MAX_LINE_QUANTITY } from "@hanjari/functions/domain/limits";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useUpdateCart } from "../../../context/guest/CartContext";
import { RADIUS, useStyles } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import IconButton from "../../common/IconButton";
import Stack from "../../common/Stack";
import Stepper from "../../common/Stepper";

/** Changes the quantity of the cart's `line`, which is 0 for an item not yet added. */
const CartQuantityControl = ({ line }) => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	const updateCart = useUpdateCart();
	const setQuantity = (qty) =>
		updateCart((cart) => setCartLine(cart, { ...line, qty }));

	if (line.qty === 0) {
		return (
			<IconButton
				icon="add"
				size={18}
				color="primary"
				label={t("cart.add", { name: line.name })}
				hitSlop={4}
				onPress={() => setQuantity(1)}
				style={styles.addButton}
			/>
		);
	}

	return (
		<Stack style={styles.stepper}>
			<Stepper
				label={line.name}
				value={line.qty}
				min={0}
				max={MAX_LINE_QUANTITY}
				onChange={setQuantity}
			/>
			{line.qty === MAX_LINE_QUANTITY && (
				<AppText variant="small" color="warning" aria-live="polite">
					{t("cart.quantityLimit", { limit: MAX_LINE_QUANTITY })}
				</AppText>
			)}
		</Stack>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		addButton: {
			width: 38,
			height: 38,
			borderWidth: 1,
			borderRadius: RADIUS.full,
			borderColor: colors.border,
		},
		stepper: { alignItems: "flex-end" },
	});

export default CartQuantityControl;
