import { getNoShowDeadline } from "@hanjari/functions/domain/deadlines";
import { useTranslation } from "react-i18next";
import { formatSeat, formatTime } from "../../../utils/formatters";
import {
	PHASE_APPEARANCES,
	ReservationPhase,
} from "../../../utils/reservationPhase";
import Notice from "../../common/Notice";

const PHASES_WITHOUT_NOTICE = [
	ReservationPhase.CONFIRMED,
	ReservationPhase.COMPLETED,
];

/** Explains the phase: what happened, and what happens next. */
const ReservationNotice = ({ reservation, phase }) => {
	const { t } = useTranslation();
	if (PHASES_WITHOUT_NOTICE.includes(phase)) return null;

	const { tone, icon } = PHASE_APPEARANCES[phase];
	const values = {
		confirmTime: formatTime(reservation.confirmDeadlineAt),
		noShowTime: formatTime(getNoShowDeadline(reservation.startAt)),
		seatLabel: reservation.seatLabel,
		seat: formatSeat(reservation.seatLabel),
	};

	return (
		<Notice
			// The neutral tint is the colour of the screen's background.
			tone={tone === "neutral" ? "primary" : tone}
			icon={icon}
			title={
				phase === ReservationPhase.CANCELLED
					? t(`reservationDetail.cancelReasons.${reservation.cancelReason}`)
					: t(`reservationPhases.${phase}.title`, values)
			}
			message={t(`reservationPhases.${phase}.message`, values)}
		/>
	);
};

export default ReservationNotice;
