import { useTranslation } from "react-i18next";
import Button from "../../components/common/Button";
import ListSkeleton from "../../components/common/ListSkeleton";
import QueryFallback from "../../components/common/QueryFallback";
import Screen from "../../components/common/Screen";
import TabHeader from "../../components/common/TabHeader";
import { useUserId } from "../../context/AccountContext";
import { useEndSession, useUserDocument } from "../../queries/session";

const AccountLoadingScreen = () => {
	const { t } = useTranslation();
	const userQuery = useUserDocument(useUserId());
	const endSession = useEndSession();

	return (
		<Screen header={<TabHeader title={t("common.appName")} />}>
			<QueryFallback
				query={userQuery}
				skeleton={<ListSkeleton thumbnailSize={96} />}
			/>
			{userQuery.error && (
				<Button
					label={t("ageGate.backToSignIn")}
					variant="text"
					onPress={endSession}
				/>
			)}
		</Screen>
	);
};

export default AccountLoadingScreen;
