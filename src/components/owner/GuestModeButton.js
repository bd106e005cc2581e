import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../common/Button";

const GuestModeButton = () => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<Button
			label={t("owner.switchToGuestMode")}
			icon="swap-horizontal"
			variant="secondary"
			onPress={() => navigation.reset({ routes: [{ name: "GuestTabs" }] })}
		/>
	);
};

export default GuestModeButton;
