import { Language } from "@hanjari/functions/domain/enums";
import { formatKrw, formatNumber } from "@hanjari/functions/domain/numberText";
import {
	MINUTE_MS,
	toInstant,
	toSeoulMoment,
	toSeoulTime,
} from "@hanjari/functions/domain/seoulTime";
import { round } from "es-toolkit";
import i18n from "../config/i18n";

// Times are Seoul's, whatever the device's zone. A component that uses these
// also calls useTranslation, which renders it again when the language changes.

export { formatKrw, formatNumber };

export const formatPoints = (points) => `${formatNumber(points)}P`;

export const formatDistance = (meters) =>
	Math.round(meters) < 1000
		? `${Math.round(meters)}m`
		: `${round(meters / 1000, 1)}km`;

/** `formatName` is a key under `dateFormats` in the locale files. */
export const formatInstant = (instant, formatName) =>
	toSeoulMoment(instant)
		.locale(i18n.language)
		.format(i18n.t(`dateFormats.${formatName}`));

/** Formats a "YYYY-MM-DD" date. */
export const formatDate = (date, formatName = "day") =>
	formatInstant(toInstant(date, "00:00"), formatName);

export const formatTime = toSeoulTime;

export const formatDayAndTime = (instant) =>
	formatInstant(instant, "dayAndTime");

export const formatPartySize = (partySize) =>
	i18n.t("common.partySize", { count: partySize });

/** Korean adds a counter word only after a number. */
export const formatSeat = (seatLabel) =>
	i18n.t(/^\d+$/.test(seatLabel) ? "common.numberedSeat" : "common.namedSeat", {
		seatLabel,
	});

export const formatElapsedTime = (instant, now) => {
	const minuteCount = Math.floor((now - instant) / MINUTE_MS);
	const hourCount = Math.floor(minuteCount / 60);
	if (minuteCount < 1) return i18n.t("common.justNow");
	if (hourCount < 1) return i18n.t("common.minutesAgo", { minuteCount });
	if (hourCount < 24) return i18n.t("common.hoursAgo", { hourCount });
	return formatInstant(instant, "day");
};

export const formatStationName = (station) =>
	i18n.language === Language.KOREAN ? station.name : station.nameEn;
