import { MAX_ACTIVE_RESERVATION_COUNT } from "@hanjari/functions/domain/limits";
import { findOverlappingReservation } from "@hanjari/functions/domain/reservationRequest";
import { isSuspended } from "@hanjari/functions/domain/suspension";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../context/AccountContext";
import { useActiveReservations } from "../../queries/reservations";
import { formatTime } from "../../utils/formatters";
import { omitOverdueReservations } from "../../utils/reservationPhase";
import { formatClockTime } from "../../utils/reservationText";

/** Returns `{ disabledReason, overlappingReservation }`: what the server would refuse, before a swipe. */
export const useRequestRestrictions = (bar, { selectedSlot, now }) => {
	const { t } = useTranslation();
	const { user } = useAccount();
	const { data: reservations = [] } = useActiveReservations();
	const activeReservations = omitOverdueReservations(reservations, now);
	const overlappingReservation = selectedSlot
		? findOverlappingReservation(activeReservations, selectedSlot.startAt)
		: null;

	const getDisabledReason = () => {
		if (user.suspendedIndefinitely)
			return t("reservationForm.disabled.suspendedIndefinitely");
		if (isSuspended(user, now)) {
			return t("reservationForm.disabled.suspendedUntil", {
				time: formatClockTime(user.suspendedUntil, now),
			});
		}
		if (!bar.isAcceptingRequests) return t("reservationForm.disabled.paused");
		if (activeReservations.length >= MAX_ACTIVE_RESERVATION_COUNT) {
			return t("reservationForm.disabled.limit", {
				limit: MAX_ACTIVE_RESERVATION_COUNT,
			});
		}
		if (overlappingReservation) {
			return t("reservationForm.disabled.overlap", {
				time: formatTime(overlappingReservation.startAt),
			});
		}
		return selectedSlot ? null : t("reservationForm.disabled.noTime");
	};

	return { disabledReason: getDisabledReason(), overlappingReservation };
};
