import { useTranslation } from "react-i18next";
import { OwnBarProvider } from "../../context/owner/OwnBarContext";
import { useAssignedBar } from "../../queries/ownBar";
import Footer from "../common/Footer";
import QueryFallback from "../common/QueryFallback";
import Screen from "../common/Screen";
import Stack from "../common/Stack";
import TabHeader from "../common/TabHeader";
import GuestModeButton from "./GuestModeButton";

/** Renders `children` once the owner's claims and bar have loaded. */
const OwnBarGate = ({ children }) => {
	const { t } = useTranslation();
	const barQuery = useAssignedBar();
	if (barQuery.data)
		return <OwnBarProvider bar={barQuery.data}>{children}</OwnBarProvider>;

	return (
		<Screen header={<TabHeader title={t("owner.title")} color="primary" />}>
			<Stack isFlexible>
				<QueryFallback query={barQuery} />
			</Stack>
			<Footer>
				<GuestModeButton />
			</Footer>
		</Screen>
	);
};

export default OwnBarGate;
