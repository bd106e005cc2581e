import { getCheckInOpeningTime } from "@hanjari/functions/domain/deadlines";
import { useTranslation } from "react-i18next";
import { useCheckIn } from "../../../queries/checkIn";
import { useIsOnline } from "../../../queries/connection";
import { CheckInFailureReason } from "../../../utils/checkInFailure";
import { formatClockTime } from "../../../utils/reservationText";
import Button from "../../common/Button";

const CheckInButton = ({ reservation, bar, failure, now }) => {
	const { t } = useTranslation();
	const isOnline = useIsOnline();
	const { mutate: checkIn, isPending } = useCheckIn(reservation.id, bar);

	if (failure?.reason === CheckInFailureReason.TOO_EARLY) {
		const time = formatClockTime(
			getCheckInOpeningTime(reservation.startAt),
			now,
		);
		return <Button label={t("checkIn.opensAt", { time })} disabled />;
	}
	if (!isOnline) return <Button label={t("errors.OFFLINE")} disabled />;

	return (
		<Button
			label={failure ? t("checkIn.retry") : t("checkIn.action")}
			icon={failure ? "locate" : "location"}
			isLoading={isPending}
			onPress={() => checkIn()}
		/>
	);
};

export default CheckInButton;
