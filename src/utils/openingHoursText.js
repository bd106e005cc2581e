import { isClosingNextDay } from "@hanjari/functions/domain/openingHours";
import { getWeekday } from "@hanjari/functions/domain/seoulTime";
import i18n from "../config/i18n";

/** Formats the regular hours of the weekday on which `date` falls. */
export const formatWeekdayHours = (bar, date) => {
	const hours = bar.openingHours.find(
		({ weekday }) => weekday === getWeekday(date),
	);
	if (!hours) return i18n.t("barDetail.closedDay");
	if (hours.opens === hours.closes) return i18n.t("barDetail.allDayHours");
	if (hours.closes === "00:00") return `${hours.opens} – 24:00`;
	return isClosingNextDay(hours)
		? i18n.t("barDetail.overnightHours", hours)
		: `${hours.opens} – ${hours.closes}`;
};
