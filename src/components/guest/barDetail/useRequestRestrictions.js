import { MAX_ACTIVE_RESERVATION_COUNT } from "@hanjari/functions/domain/limits";
import { findOverlappingReservation } from "@hanjari/functions/domain/reservationRequest";
import { isSuspended } from "@hanjari/functions/domain/suspension";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../../context/AccountContext";
import { useActiveReservations } from "../../../queries/reservations";
import { formatTime } from "../../../utils/formatters";
import { omitOverdueReservations } from "../../../utils/reservationPhase";
import { formatClockTime } from "../../../utils/reservationText";

/** Returns `{ disabledReason, overlappingReservation }`: what the server would refuse, before a swipe. */
export const useRequestRestrictions = (bar, { selectedSlot, now }) => {
	const { t } = useTranslation();
	const { user } = useAccount();
	const { data: reservations = [] } = useActiveReservations();
	const activeReservations = omitOverdueReservations(reservations, now);

	const createRestriction = (reasonName, values) => ({
		disabledReason: t(`reservationForm.disabled.${reasonName}`, values),
	});

	if (user.suspendedIndefinitely)
		return createRestriction("suspendedIndefinitely");
	if (isSuspended(user, now)) {
		return createRestriction("suspendedUntil", {
			time: formatClockTime(user.suspendedUntil, now),
		});
	}
	if (!bar.isAcceptingRequests) return createRestriction("paused");
	if (activeReservations.length >= MAX_ACTIVE_RESERVATION_COUNT)
		return createRestriction("limit", { limit: MAX_ACTIVE_RESERVATION_COUNT });
	if (!selectedSlot) return createRestriction("noTime");

	const overlappingReservation = findOverlappingReservation(
		activeReservations,
		selectedSlot.startAt,
	);
	if (!overlappingReservation) return {};
	return {
		...createRestriction("overlap", {
			time: formatTime(overlappingReservation.startAt),
		}),
		overlappingReservation,
	};
};
