import { findCheckInTimeError } from "@hanjari/functions/domain/checkIn";
import {
	getCheckInOpeningTime,
	getNoShowDeadline,
} from "@hanjari/functions/domain/deadlines";
import { getErrorCode } from "@hanjari/functions/domain/errors";
import { useTranslation } from "react-i18next";
import { useCheckInGuest } from "../../../queries/barReservations";
import { useNow } from "../../../queries/clock";
import { formatTime } from "../../../utils/formatters";
import Caption from "../../common/Caption";
import MutationButton from "../MutationButton";

/** Checks in a guest whose GPS fails, or says why the time does not allow it. */
const StaffCheckIn = ({ reservation: { id, startAt } }) => {
	const { t } = useTranslation();
	const checkIn = useCheckInGuest();
	const errorCode = getErrorCode(findCheckInTimeError(startAt, useNow()));
	const times = {
		openingTime: formatTime(getCheckInOpeningTime(startAt)),
		closingTime: formatTime(getNoShowDeadline(startAt)),
	};

	return (
		<>
			<Caption>
				{errorCode
					? t(`owner.arrivals.checkInRefusals.${errorCode}`, times)
					: t("owner.arrivals.checkInHint", times)}
			</Caption>
			{!errorCode && (
				<MutationButton
					label={t("owner.arrivals.checkIn")}
					icon="location-outline"
					variant="secondary"
					mutation={checkIn}
					variables={{ reservationId: id }}
				/>
			)}
		</>
	);
};

export default StaffCheckIn;
