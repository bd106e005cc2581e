import {
	CancelReason,
	OWNER_CANCEL_REASONS,
	ReservationStatus,
} from "@hanjari/functions/domain/enums";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useOwnBar } from "../../context/owner/OwnBarContext";
import { useCancelReservationAsOwner } from "../../queries/barReservations";
import ConfirmSheet from "../common/ConfirmSheet";
import RadioList from "../common/RadioList";
import ReservationHeading from "./ReservationHeading";

const getDefaultReason = (bar, { businessDate, status }) => {
	if (status === ReservationStatus.CHECKED_IN) return CancelReason.ID_REFUSED;
	return bar.closedDates.includes(businessDate)
		? CancelReason.BAR_CLOSED
		: CancelReason.NO_SEAT;
};

const CancelByBarSheet = ({ reservation, onClose }) => {
	const { t } = useTranslation();
	const [reason, setReason] = useState(
		getDefaultReason(useOwnBar(), reservation),
	);
	const cancellation = useCancelReservationAsOwner();

	return (
		<ConfirmSheet
			title={t("owner.cancel.title")}
			message={t("owner.cancel.message")}
			confirmLabel={t("owner.cancel.confirm")}
			isLoading={cancellation.isPending || cancellation.isSuccess}
			onConfirm={() =>
				cancellation.mutate({ reservationId: reservation.id, reason })
			}
			onClose={onClose}
		>
			<ReservationHeading reservation={reservation} />
			<RadioList
				options={OWNER_CANCEL_REASONS.map((value) => ({
					value,
					label: t(`owner.cancel.reasons.${value}`),
				}))}
				value={reason}
				onChange={setReason}
			/>
		</ConfirmSheet>
	);
};

export default CancelByBarSheet;
