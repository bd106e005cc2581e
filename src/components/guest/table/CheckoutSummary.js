import { canSpendPoints } from "@hanjari/functions/domain/points";
import { useNavigation } from "@react-navigation/native";
import { compact, sumBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useUpdateCart } from "../../../context/guest/CartContext";
import { usePaymentMethods } from "../../../queries/paymentMethods";
import { formatKrw, formatPoints } from "../../../utils/formatters";
import { MIN_TARGET_SIZE, SPACING } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Caption from "../../common/Caption";
import Icon from "../../common/Icon";
import Illustration from "../../common/Illustration";
import Row from "../../common/Row";
import Toggle from "../../common/Toggle";
import Touchable from "../../common/Touchable";
import CartSheet from "./CartSheet";

const PointsToggle = ({ points, isOn }) => {
	const { t } = useTranslation();
	const updateCart = useUpdateCart();
	const label = t("cart.spendPoints", { points: formatPoints(points) });
	return (
		<Row gap="sm" style={styles.pointsRow}>
			<Illustration name="coin" size={20} />
			<AppText aria-hidden style={styles.flexible}>
				{label}
			</AppText>
			<Toggle
				label={label}
				value={isOn}
				onValueChange={(shouldSpendPoints) =>
					updateCart((cart) => ({ ...cart, shouldSpendPoints }))
				}
			/>
		</Row>
	);
};

const DefaultCardButton = ({ pointsEarned }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const card = usePaymentMethods().data?.find(({ isDefault }) => isDefault);
	const labels = [
		card ? t("cards.name", { replace: card }) : t("cards.title"),
		pointsEarned > 0 &&
			t("cart.pointsToEarn", { points: formatPoints(pointsEarned) }),
	];
	return (
		<Touchable
			accessibilityHint={t("cart.changeCard")}
			onPress={() => navigation.navigate("PaymentMethods")}
			style={[styles.button, styles.flexible]}
		>
			<Caption style={styles.flexible}>{compact(labels).join(" · ")}</Caption>
		</Touchable>
	);
};

/** The points toggle, the card, and the amount, which opens the cart. */
const CheckoutSummary = ({ cart, payment, pointsBalance }) => {
	const { t } = useTranslation();
	const [isCartOpen, setIsCartOpen] = useState(false);
	const itemCount = sumBy(cart.items, ({ qty }) => qty);
	const amount = formatKrw(payment.cardChargedKrw);

	return (
		<View style={styles.summary}>
			{canSpendPoints(pointsBalance) && (
				<PointsToggle
					points={payment.pointsUsed || pointsBalance}
					isOn={cart.shouldSpendPoints}
				/>
			)}
			{itemCount > 0 && (
				<Row gap="md">
					<DefaultCardButton pointsEarned={payment.pointsEarned} />
					<Touchable
						aria-label={t("cart.open", { itemCount, amount })}
						onPress={() => setIsCartOpen(true)}
						style={styles.button}
					>
						<Icon name="cart" color="primary" />
						<AppText variant="title">{amount}</AppText>
						<Icon name="chevron-up" size={16} color="outline" />
					</Touchable>
				</Row>
			)}
			{isCartOpen && <CartSheet onClose={() => setIsCartOpen(false)} />}
		</View>
	);
};

const styles = StyleSheet.create({
	summary: { marginVertical: -SPACING.xs },
	pointsRow: { minHeight: 36 },
	flexible: { flex: 1 },
	button: {
		minHeight: MIN_TARGET_SIZE,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.xs,
	},
});

export default CheckoutSummary;
