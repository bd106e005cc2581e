import { useTranslation } from "react-i18next";
import Caption from "../../components/common/Caption";
import ListSkeleton from "../../components/common/ListSkeleton";
import QueryList from "../../components/common/QueryList";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import Stack from "../../components/common/Stack";
import FindBarEmptyState from "../../components/guest/FindBarEmptyState";
import PushPermissionNotice from "../../components/guest/notifications/PushPermissionNotice";
import SeatAlertCard from "../../components/guest/notifications/SeatAlertCard";
import { useSeatAlerts } from "../../queries/seatAlerts";

const SeatAlertsScreen = () => {
	const { t } = useTranslation();
	const seatAlertsQuery = useSeatAlerts();

	const listHeader = (
		<Stack gap="md">
			<PushPermissionNotice />
			<Caption>{t("seatAlerts.hint")}</Caption>
		</Stack>
	);

	return (
		<Screen header={<ScreenHeader title={t("seatAlerts.title")} />}>
			<QueryList
				query={seatAlertsQuery}
				skeleton={<ListSkeleton thumbnailSize={52} />}
				ListHeaderComponent={
					seatAlertsQuery.data?.length > 0 ? listHeader : null
				}
				renderItem={({ item }) => <SeatAlertCard seatAlert={item} />}
				emptyState={
					<FindBarEmptyState
						illustration="bell"
						title={t("seatAlerts.emptyTitle")}
						message={t("seatAlerts.emptyMessage")}
					/>
				}
			/>
		</Screen>
	);
};

export default SeatAlertsScreen;
