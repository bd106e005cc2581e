import {
	DAY_MINUTES,
	MINUTE_MS,
	toSeoulDate,
} from "@hanjari/functions/domain/seoulTime";
import moment from "moment";
import i18n from "../config/i18n";
import { formatDayAndTime, formatPartySize, formatTime } from "./formatters";
import { getReservationPhase, ReservationPhase } from "./reservationPhase";

/** Omits the day of `instant` when it is also the day of `reference`. */
export const formatClockTime = (instant, reference) =>
	toSeoulDate(instant) === toSeoulDate(reference)
		? formatTime(instant)
		: formatDayAndTime(instant);

export const formatVisit = ({ startAt, partySize }) =>
	`${formatDayAndTime(startAt)} · ${formatPartySize(partySize)}`;

const formatTimeUntilStart = (startAt, now) => {
	const minuteCount = Math.ceil((startAt - now) / MINUTE_MS);
	if (minuteCount <= 0) return i18n.t("reservationStart.now");
	if (minuteCount < 60)
		return i18n.t("reservationStart.inMinutes", { minuteCount });
	if (minuteCount < DAY_MINUTES) {
		return i18n.t("reservationStart.inHours", {
			count: Math.round(minuteCount / 60),
		});
	}
	return i18n.t("reservationStart.inDays", {
		count: moment
			.utc(toSeoulDate(startAt))
			.diff(moment.utc(toSeoulDate(now)), "days"),
	});
};

export const getReservationHeadline = (reservation, now) => {
	const { status, startAt, seatLabel } = reservation;
	const phase = getReservationPhase(reservation, now);
	if (phase === ReservationPhase.CONFIRMED)
		return formatTimeUntilStart(startAt, now);
	if (phase === ReservationPhase.OVERDUE)
		return i18n.t(`reservationPhases.overdue.headlines.${status}`);
	return i18n.t(`reservationPhases.${phase}.headline`, { seatLabel });
};
