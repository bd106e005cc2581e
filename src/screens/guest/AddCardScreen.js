import { useTranslation } from "react-i18next";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import CardForm from "../../components/guest/myPage/CardForm";

const AddCardScreen = () => {
	const { t } = useTranslation();
	return (
		<Screen header={<ScreenHeader title={t("cards.add")} />}>
			<CardForm />
		</Screen>
	);
};

export default AddCardScreen;
