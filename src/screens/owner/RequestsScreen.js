import { listUnansweredRequests } from "@hanjari/functions/domain/ownerQueues";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/common/EmptyState";
import Notice from "../../components/common/Notice";
import QueryList from "../../components/common/QueryList";
import Screen from "../../components/common/Screen";
import OwnerHeader from "../../components/owner/OwnerHeader";
import QueueSkeleton from "../../components/owner/QueueSkeleton";
import RejectRequestSheet from "../../components/owner/RejectRequestSheet";
import RequestCard from "../../components/owner/RequestCard";
import { useSelectedRecord } from "../../components/owner/useSelectedRecord";
import { useOwnBar } from "../../context/owner/OwnBarContext";
import { useBarReservations } from "../../queries/barReservations";

const RequestsScreen = () => {
	const { t } = useTranslation();
	const { isAcceptingRequests } = useOwnBar();
	const requestsQuery = useBarReservations(listUnansweredRequests);
	const rejection = useSelectedRecord(requestsQuery.data);

	const pausedNotice = (
		<Notice
			tone="warning"
			icon="pause-circle"
			title={t("owner.requests.pausedTitle")}
			message={t("owner.requests.pausedMessage")}
		/>
	);

	return (
		<Screen header={<OwnerHeader title={t("owner.requests.title")} />}>
			<QueryList
				query={requestsQuery}
				skeleton={<QueueSkeleton />}
				ListHeaderComponent={isAcceptingRequests ? null : pausedNotice}
				emptyState={
					<EmptyState
						illustration="inbox"
						title={t("owner.requests.emptyTitle")}
						message={t("owner.requests.emptyMessage")}
					/>
				}
				renderItem={({ item }) => (
					<RequestCard reservation={item} onReject={rejection.selectRecord} />
				)}
			/>
			{rejection.record && (
				<RejectRequestSheet
					reservation={rejection.record}
					onClose={rejection.clearSelection}
				/>
			)}
		</Screen>
	);
};

export default RequestsScreen;
