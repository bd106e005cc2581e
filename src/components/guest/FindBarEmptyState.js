import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { createTabAction } from "../../utils/tabAction";
import EmptyState from "../common/EmptyState";

/** The EmptyState of a pushed screen whose next step is the bar list. */
const FindBarEmptyState = (emptyStateProps) => {
	const { t } = useTranslation();
	const navigation = useNavigation();

	const openHome = () =>
		navigation.dispatch(
			createTabAction(navigation.getState(), "GuestTabs", "Home"),
		);

	return (
		<EmptyState
			actionLabel={t("reservations.findBar")}
			onAction={openHome}
			{...emptyStateProps}
		/>
	);
};

export default FindBarEmptyState;
