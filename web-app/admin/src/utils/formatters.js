import { Language } from "@hanjari/functions/domain/enums";
import {
	SEOUL_TIME_ZONE,
	toInstant,
	toSeoulTime,
} from "@hanjari/functions/domain/seoulTime";
import i18n from "../config/i18n.js";

// Times are Seoul's, whatever the browser's zone. A component that uses these
// also calls useTranslation, which renders it again when the language changes.

export const formatDay = (instant) =>
	instant.toLocaleDateString(i18n.language, {
		timeZone: SEOUL_TIME_ZONE,
		year: "numeric",
		month: "short",
		day: "numeric",
		weekday: "short",
	});

/** Formats a "YYYY-MM-DD" date. */
export const formatDate = (date) => formatDay(toInstant(date, "00:00"));

export const formatDayAndTime = (instant) =>
	`${formatDay(instant)} · ${toSeoulTime(instant)}`;

export const formatStationName = (station) =>
	i18n.language === Language.KOREAN ? station.name : station.nameEn;

/** A withdrawal erases the name. */
export const formatMemberName = (name) =>
	name ?? i18n.t("members.formerMember");
