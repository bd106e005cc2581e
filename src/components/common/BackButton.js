import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconButton from "./IconButton";

const BackButton = ({ isFloating }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<IconButton
			icon="chevron-back"
			label={t("common.back")}
			isFloating={isFloating}
			onPress={() => navigation.goBack()}
		/>
	);
};

export default BackButton;
