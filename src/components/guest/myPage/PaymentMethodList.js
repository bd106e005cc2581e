import { MAX_CARD_COUNT } from "@hanjari/functions/domain/limits";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { usePaymentMethods } from "../../../queries/paymentMethods";
import Button from "../../common/Button";
import EmptyState from "../../common/EmptyState";
import Footer from "../../common/Footer";
import ListSkeleton from "../../common/ListSkeleton";
import QueryList from "../../common/QueryList";
import IconCaption from "../IconCaption";
import PaymentMethodCard from "./PaymentMethodCard";

const PaymentMethodList = () => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const cardsQuery = usePaymentMethods();
	const cardCount = cardsQuery.data?.length ?? 0;
	const isAtLimit = cardCount >= MAX_CARD_COUNT;

	return (
		<>
			<QueryList
				query={cardsQuery}
				renderItem={({ item }) => <PaymentMethodCard card={item} />}
				ListHeaderComponent={
					cardCount > 0 ? (
						<IconCaption
							icon="information-circle-outline"
							text={t("cards.defaultHint")}
						/>
					) : null
				}
				skeleton={<ListSkeleton rowCount={2} thumbnailSize={40} />}
				emptyState={
					<EmptyState
						illustration="card"
						title={t("cards.emptyTitle")}
						message={t("cards.emptyMessage")}
					/>
				}
			/>
			{cardsQuery.data && (
				<Footer>
					<Button
						label={
							isAtLimit
								? t("errors.CARD_LIMIT_REACHED", { limit: MAX_CARD_COUNT })
								: t("cards.add")
						}
						disabled={isAtLimit}
						onPress={() => navigation.navigate("AddCard")}
					/>
				</Footer>
			)}
		</>
	);
};

export default PaymentMethodList;
