import { getFreeCancellationDeadline } from "@hanjari/functions/domain/deadlines";
import { useTranslation } from "react-i18next";
import {
	isAwaitingCheckIn,
	ReservationPhase,
} from "../../../utils/reservationPhase";
import { formatClockTime } from "../../../utils/reservationText";
import Card from "../../common/Card";
import ListRow from "../../common/ListRow";

/** What the guest should know until they have checked in. */
const ReservationReminders = ({ reservation, phase, now }) => {
	const { t } = useTranslation();
	if (phase !== ReservationPhase.REQUESTED && !isAwaitingCheckIn(phase))
		return null;

	const { startAt, moodPreference } = reservation;
	const cancellationDeadline = getFreeCancellationDeadline(startAt);

	return (
		<Card isList>
			<ListRow icon="id-card-outline" title={t("reservationDetail.bringId")} />
			{now < cancellationDeadline && (
				<ListRow
					icon="time-outline"
					title={t("reservationForm.freeCancellation", {
						time: formatClockTime(cancellationDeadline, now),
					})}
				/>
			)}
			{Boolean(moodPreference) && (
				<ListRow
					icon="chatbubble-ellipses-outline"
					title={t(`moodPreferences.${moodPreference}`)}
					subtitle={t("reservationDetail.moodHint")}
				/>
			)}
		</Card>
	);
};

export default ReservationReminders;
