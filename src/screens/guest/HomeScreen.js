import { useTranslation } from "react-i18next";
import Screen from "../../components/common/Screen";
import TabHeader from "../../components/common/TabHeader";

const HomeScreen = () => {
	const { t } = useTranslation();
	return <Screen header={<TabHeader title={t("guestTabs.home")} />} />;
};

export default HomeScreen;
