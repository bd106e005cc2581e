import { useTranslation } from "react-i18next";
import Screen from "../../components/common/Screen";
import TabHeader from "../../components/common/TabHeader";

const MyPageScreen = () => {
	const { t } = useTranslation();
	return <Screen header={<TabHeader title={t("guestTabs.myPage")} />} />;
};

export default MyPageScreen;
