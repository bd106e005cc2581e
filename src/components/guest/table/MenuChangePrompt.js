import { applyMenuChanges } from "@hanjari/functions/domain/cart";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useUpdateCart } from "../../../context/guest/CartContext";
import { formatKrw } from "../../../utils/formatters";
import Button from "../../common/Button";
import Notice from "../../common/Notice";

/** Takes the slider's place until the guest accepts the changes, so that no swipe pays an unseen total. */
const MenuChangePrompt = ({ outdatedLines, menuItems }) => {
	const { t } = useTranslation();
	const updateCart = useUpdateCart();

	const describeChange = ({ name, priceKrw }) =>
		priceKrw === null
			? t("cart.soldOut", { name })
			: t("cart.repriced", { name, price: formatKrw(priceKrw) });

	return (
		<>
			<ScrollView style={styles.changes}>
				<Notice
					tone="warning"
					icon="pricetag"
					title={t("cart.menuChanged")}
					message={outdatedLines.map(describeChange).join("\n")}
				/>
			</ScrollView>
			<Button
				label={t("cart.applyMenuChanges")}
				onPress={() => updateCart((cart) => applyMenuChanges(cart, menuItems))}
			/>
		</>
	);
};

const styles = StyleSheet.create({
	changes: { maxHeight: 160 },
});

export default MenuChangePrompt;
