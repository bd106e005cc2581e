import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
	useRemoveCard,
	useSetDefaultCard,
} from "../../../queries/paymentMethods";
import AppText from "../../common/AppText";
import Badge from "../../common/Badge";
import Button from "../../common/Button";
import Card from "../../common/Card";
import ConfirmSheet from "../../common/ConfirmSheet";
import IconButton from "../../common/IconButton";
import Illustration from "../../common/Illustration";
import Row from "../../common/Row";

const PaymentMethodCard = ({ card: { id, brand, last4, isDefault } }) => {
	const { t } = useTranslation();
	const [isConfirming, setIsConfirming] = useState(false);
	const defaultChange = useSetDefaultCard();
	const removal = useRemoveCard();
	const name = t("cards.name", { brand, last4 });

	return (
		<Card>
			<Row gap="md">
				<Illustration name="card" size={40} />
				<Row gap="sm" isFlexible isWrapping accessible>
					<AppText variant="subtitle">{name}</AppText>
					{isDefault && <Badge label={t("cards.default")} tone="primary" />}
				</Row>
				<IconButton
					icon="trash-outline"
					size={20}
					color="onSurfaceVariant"
					label={t("cards.removeLabel", { name })}
					onPress={() => setIsConfirming(true)}
				/>
			</Row>
			{!isDefault && (
				<Button
					label={t("cards.makeDefault")}
					aria-label={t("cards.makeDefaultLabel", { name })}
					variant="neutral"
					isCompact
					isLoading={defaultChange.isPending}
					onPress={() => defaultChange.mutate({ paymentMethodId: id })}
				/>
			)}
			{isConfirming && (
				<ConfirmSheet
					title={t("cards.removeTitle")}
					message={t("cards.removeMessage", { name })}
					confirmLabel={t("cards.remove")}
					isLoading={removal.isPending || removal.isSuccess}
					onConfirm={() => removal.mutate({ paymentMethodId: id })}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</Card>
	);
};

export default PaymentMethodCard;
