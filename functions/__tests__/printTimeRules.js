// Run by timeZones.test.js in a child process, because a process has one TZ.
import { range } from "es-toolkit";
import { buildBar } from "../../dev/seed/builders.js";
import { isAdult } from "../domain/age.js";
import { getCloseDeadline } from "../domain/deadlines.js";
import { getNotificationText } from "../domain/notificationText.js";
import { getOpenState } from "../domain/openingHours.js";
import { getSeatDayId } from "../domain/seats.js";
import { addMinutes } from "../domain/seoulTime.js";
import { listBookableDates, listSlots } from "../domain/slots.js";

// The new year, and both changes of daylight saving time in Los Angeles.
const FIRST_DAYS = ["2026-12-31", "2027-03-13", "2027-11-06"];
const HOUR_COUNT = 48;

const bar = buildBar({ closedDates: ["2027-01-01"] });

const evaluateRules = (now) => {
	const dates = listBookableDates(bar, now);
	const params = { startAtMs: now.getTime(), partySize: 1 };
	return {
		openState: getOpenState(bar, now),
		dates,
		slots: listSlots(bar, dates[0], now),
		seatDayId: getSeatDayId("bar", now),
		closeDeadline: getCloseDeadline(bar, now),
		isAdult: isAdult("2008-12-31", now),
		text: getNotificationText({ type: "reservationRequested", params }, "en"),
	};
};

const instants = FIRST_DAYS.flatMap((date) =>
	range(HOUR_COUNT).map((hour) => addMinutes(new Date(date), hour * 60)),
);

console.log(
	JSON.stringify({
		timezoneOffset: instants[0].getTimezoneOffset(),
		results: instants.map(evaluateRules),
	}),
);
