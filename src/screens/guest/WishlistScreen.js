import { useTranslation } from "react-i18next";
import Screen from "../../components/common/Screen";
import TabHeader from "../../components/common/TabHeader";

const WishlistScreen = () => {
	const { t } = useTranslation();
	return <Screen header={<TabHeader title={t("guestTabs.wishlist")} />} />;
};

export default WishlistScreen;
