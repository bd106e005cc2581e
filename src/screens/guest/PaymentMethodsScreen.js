import { useTranslation } from "react-i18next";
import Notice from "../../components/common/Notice";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import CardForm from "../../components/guest/myPage/CardForm";
import PaymentMethodList from "../../components/guest/myPage/PaymentMethodList";

/** With `isRequired`, a guest who has no card goes straight to the form. */
const PaymentMethodsScreen = ({ route }) => {
	const { t } = useTranslation();
	return (
		<Screen header={<ScreenHeader title={t("cards.title")} />}>
			{route.params?.isRequired ? (
				<CardForm
					header={
						<Notice
							icon="card"
							title={t("cards.requiredTitle")}
							message={t("cards.requiredMessage")}
						/>
					}
				/>
			) : (
				<PaymentMethodList />
			)}
		</Screen>
	);
};

export default PaymentMethodsScreen;
