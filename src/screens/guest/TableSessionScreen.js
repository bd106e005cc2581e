import { useTranslation } from "react-i18next";
import EmptyState from "../../components/common/EmptyState";
import IconButton from "../../components/common/IconButton";
import QueryFallback from "../../components/common/QueryFallback";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import OpenTable from "../../components/guest/table/OpenTable";
import TableSkeleton from "../../components/guest/table/TableSkeleton";
import WriteReviewFooter from "../../components/guest/table/WriteReviewFooter";
import {
	useCloseTableSession,
	useIsTableOpen,
	useTableSession,
} from "../../queries/tableSessions";
import { formatSeat } from "../../utils/formatters";

const TableSessionScreen = ({ navigation, route }) => {
	const { t } = useTranslation();
	const { reservationId } = route.params;
	const sessionQuery = useTableSession(reservationId);
	const session = sessionQuery.data;
	const isOpen = useIsTableOpen(session);
	const closure = useCloseTableSession();

	if (!session) {
		return (
			<Screen header={<ScreenHeader title={t("table.title")} />}>
				<QueryFallback query={sessionQuery} skeleton={<TableSkeleton />} />
			</Screen>
		);
	}

	const openReceipt = () => navigation.navigate("Receipt", { reservationId });
	const openReview = () =>
		navigation.replace("ReviewComposer", { reservationId });

	const header = (
		<ScreenHeader
			title={t("table.titleWithSeat", {
				barName: session.barName,
				seat: formatSeat(session.seatLabel),
			})}
			action={
				<IconButton
					icon="receipt-outline"
					label={t("receipt.title")}
					onPress={openReceipt}
				/>
			}
		/>
	);

	return (
		<Screen header={header}>
			{isOpen ? (
				<OpenTable
					session={session}
					isClosing={closure.isPending}
					onCloseTable={() =>
						closure.mutate({ reservationId }, { onSuccess: openReview })
					}
				/>
			) : (
				<>
					<EmptyState
						illustration="moon"
						title={t("table.closedTitle")}
						message={t("table.closedMessage")}
						actionLabel={t("table.viewReceipt")}
						actionVariant="secondary"
						onAction={openReceipt}
					/>
					<WriteReviewFooter session={session} />
				</>
			)}
		</Screen>
	);
};

export default TableSessionScreen;
