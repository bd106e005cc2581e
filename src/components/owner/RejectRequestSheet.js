import { ReservationStatus } from "@hanjari/functions/domain/enums";
import { getAnswerDeadline } from "@hanjari/functions/domain/ownerQueues";
import { useTranslation } from "react-i18next";
import {
	useRejectCancellation,
	useRejectReservation,
} from "../../queries/barReservations";
import { formatTime } from "../../utils/formatters";
import ConfirmSheet from "../common/ConfirmSheet";
import ReservationHeading from "./ReservationHeading";

const RejectRequestSheet = ({ reservation, onClose }) => {
	const { t } = useTranslation();
	const { id, status } = reservation;
	const reservationRejection = useRejectReservation();
	const cancellationRejection = useRejectCancellation();
	const rejection =
		status === ReservationStatus.REQUESTED
			? reservationRejection
			: cancellationRejection;

	return (
		<ConfirmSheet
			title={t(`owner.requests.rejectTitle.${status}`)}
			message={t(`owner.requests.rejectMessage.${status}`, {
				time: formatTime(getAnswerDeadline(reservation)),
			})}
			confirmLabel={t("owner.requests.rejectConfirm")}
			isLoading={rejection.isPending || rejection.isSuccess}
			onConfirm={() => rejection.mutate({ reservationId: id })}
			onClose={onClose}
		>
			<ReservationHeading reservation={reservation} />
		</ConfirmSheet>
	);
};

export default RejectRequestSheet;
