import { ReservationStatus } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import Badge from "../common/Badge.jsx";

const TONE_BY_STATUS = {
	[ReservationStatus.REQUESTED]: "warning",
	[ReservationStatus.CANCEL_REQUESTED]: "warning",
	[ReservationStatus.CONFIRMED]: "success",
	[ReservationStatus.CHECKED_IN]: "success",
	[ReservationStatus.SEATED]: "success",
	[ReservationStatus.COMPLETED]: "primary",
	[ReservationStatus.NO_SHOW]: "error",
};

const ReservationStatusBadge = ({
	reservation: { status, noShowVoidedAt },
}) => {
	const { t } = useTranslation();
	if (noShowVoidedAt) return <Badge>{t("reservations.noShowVoided")}</Badge>;
	return (
		<Badge tone={TONE_BY_STATUS[status]}>
			{t(`reservationStatuses.${status}`)}
		</Badge>
	);
};

export default ReservationStatusBadge;
