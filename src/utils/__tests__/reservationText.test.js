import { toInstant } from "@hanjari/functions/domain/seoulTime";
import { getFridayTime } from "../../../test/support/time";
import { getReservationHeadline } from "../reservationText";

test.each([
	["2027-01-12", "23:00", "See you in 3 days"],
	["2027-01-14", "20:00", "See you tomorrow"],
	["2027-01-15", "17:01", "See you in 3 hours"],
	["2027-01-15", "19:00", "See you in 1 hour"],
	["2027-01-15", "19:01", "See you in 59 min"],
	["2027-01-15", "20:00", "Your seat is waiting"],
	["2027-01-15", "20:29:59", "Your seat is waiting"],
	["2027-01-15", "20:30", "Check-in has closed"],
])(
	"on %s at %s, a reservation for Friday 20:00 reads %j",
	(date, time, expectedHeadline) => {
		const reservation = {
			status: "confirmed",
			startAt: getFridayTime("20:00"),
		};

		expect(getReservationHeadline(reservation, toInstant(date, time))).toBe(
			expectedHeadline,
		);
	},
);
