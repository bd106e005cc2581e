import { ReservationStatus } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import { useVoidNoShow } from "../../queries/members.js";
import { useMemberReservations } from "../../queries/reservations.js";
import Card from "../common/Card.jsx";
import ConfirmButton from "../common/ConfirmButton.jsx";
import EmptyState from "../common/EmptyState.jsx";
import PagedTable from "../common/PagedTable.jsx";
import { useReservationColumns } from "../reservations/useReservationColumns.jsx";

const MemberReservations = ({ userId }) => {
	const { t } = useTranslation();
	const reservationsQuery = useMemberReservations(userId);
	const voidNoShow = useVoidNoShow();
	const { dayAndTime, bar, partySize, status } = useReservationColumns();

	const renderActions = (reservation) =>
		reservation.status === ReservationStatus.NO_SHOW &&
		!reservation.noShowVoidedAt && (
			<ConfirmButton
				label={t("members.void")}
				title={t("members.voidTitle")}
				message={t("members.voidMessage")}
				successMessage={t("members.voided")}
				mutation={voidNoShow}
				variables={{ reservationId: reservation.id }}
			/>
		);

	return (
		<Card title={t("members.history")}>
			<PagedTable
				label={t("members.history")}
				query={reservationsQuery}
				columns={[dayAndTime, bar, partySize, status]}
				renderActions={renderActions}
				empty={
					<EmptyState
						illustration="calendar"
						title={t("members.noHistoryTitle")}
						message={t("members.noHistoryMessage")}
					/>
				}
			/>
		</Card>
	);
};

export default MemberReservations;
