import { buildDailyHours } from "../../../dev/seed/builders.js";
import {
	addMinutes,
	DAY_MINUTES,
} from "../../../functions/domain/seoulTime.js";
import { NO_PENALTY } from "../../../functions/domain/suspension.js";
import { expectRefusal } from "../../support/refusals.js";
import { FRIDAY, getFridayTime, getSaturdayTime } from "../../support/time.js";
import { BAR, GUEST, OPERATOR, setUpReservationServer } from "./fixture.js";

const NO_SHOW_AT = getFridayTime("20:30");

const server = setUpReservationServer();

const addDaysToNoShow = (dayCount) =>
	addMinutes(NO_SHOW_AT, dayCount * DAY_MINUTES);

const recordNoShow = async (status = "confirmed", fields) => {
	const reservation = await server.seedGuestReservation(status, fields);
	server.setNow(NO_SHOW_AT);
	await server.runSweep("markNoShows");
	return reservation;
};

const voidNoShow = ({ id }) =>
	server.callAs(OPERATOR, "voidNoShow", { reservationId: id });

const getDailyNoShowCount = async () =>
	(await server.getRecord(`dailySales/${BAR.id}_${FRIDAY}`)).noShowCount;

test.each([
	[1, addDaysToNoShow(1), false],
	[2, null, false],
	[3, addDaysToNoShow(7), false],
	[5, addDaysToNoShow(30), false],
	[10, null, true],
])(
	"no-show number %i sets suspendedUntil=%j and suspendedIndefinitely=%s",
	async (noShowCount, suspendedUntil, suspendedIndefinitely) => {
		await server.updateGuest({ noShowCount: noShowCount - 1 });

		await recordNoShow();

		expect(await server.getGuest()).toMatchObject({
			noShowCount,
			suspendedUntil,
			suspendedIndefinitely,
		});
	},
);

test.each([
	[3, addDaysToNoShow(7).getTime()],
	[10, null],
])(
	"no-show number %i tells the guest when the suspension ends",
	async (noShowCount, untilMs) => {
		await server.updateGuest({ noShowCount: noShowCount - 1 });

		await recordNoShow();

		expect(await server.listRecords("notifications")).toContainEqual(
			expect.objectContaining({
				userId: GUEST.id,
				type: "suspended",
				params: { noShowCount, untilMs },
			}),
		);
	},
);

test("announces no suspension for a no-show between two steps", async () => {
	await server.updateGuest({ noShowCount: 1 });

	await recordNoShow();

	expect(await server.listNotifications()).toEqual(["guest:noShow"]);
});

test("counts a rejected cancellation request as a no-show", async () => {
	await recordNoShow("cancelRequested", {
		cancelRejectedAt: getFridayTime("19:45"),
	});

	expect(await server.getGuest()).toMatchObject({ noShowCount: 1 });
});

test("counts a no-show in the bar's daily report", async () => {
	await recordNoShow();

	expect(await getDailyNoShowCount()).toBe(1);
});

test("keeps a suspended guest's other reservations", async () => {
	const laterReservation = await server.seedGuestReservation("confirmed", {
		startAt: getFridayTime("23:00"),
	});

	await recordNoShow();

	expect(await server.getStatus(laterReservation)).toBe("confirmed");
});

test.each([
	["closes that date", { closedDates: [FRIDAY] }],
	["opens later", { openingHours: buildDailyHours("21:00", "02:00") }],
	["is unpublished", { status: "draft" }],
])("cancels without a penalty when the bar %s", async (_, barFields) => {
	await server.updateBar(barFields);

	const reservation = await recordNoShow();

	expect(await server.getReservation(reservation)).toMatchObject({
		status: "cancelled",
		cancelReason: "barClosed",
	});
	expect(await server.getGuest()).toMatchObject(NO_PENALTY);
});

test("cancels without a penalty when staff never seat a guest who checked in", async () => {
	const reservation = await server.seedGuestReservation("checkedIn");
	server.setNow(getSaturdayTime("03:00"));

	await server.runSweep("closeOverdueTableSessions");

	expect(await server.getReservation(reservation)).toMatchObject({
		cancelReason: "neverSeated",
	});
	expect(await server.getGuest()).toMatchObject(NO_PENALTY);
});

test.each([1, 10])(
	"lifting the suspension of no-show number %i keeps the count",
	async (noShowCount) => {
		await server.updateGuest({ noShowCount: noShowCount - 1 });
		await recordNoShow();

		await server.callAs(OPERATOR, "liftSuspension", { userId: GUEST.id });

		expect(await server.getGuest()).toMatchObject({
			...NO_PENALTY,
			noShowCount,
		});
	},
);

test("voiding a no-show lowers the count and ends its suspension", async () => {
	await voidNoShow(await recordNoShow());

	expect(await server.getGuest()).toMatchObject(NO_PENALTY);
});

test("voiding a no-show takes it out of the bar's daily report", async () => {
	await voidNoShow(await recordNoShow());

	expect(await getDailyNoShowCount()).toBe(0);
});

test("voiding a no-show twice lowers the count once", async () => {
	await server.updateGuest({ noShowCount: 2 });
	const reservation = await recordNoShow();
	await voidNoShow(reservation);

	await voidNoShow(reservation);

	expect(await server.getGuest()).toMatchObject({ noShowCount: 2 });
});

test("refuses to void a reservation that is not a no-show", async () => {
	const reservation = await server.seedGuestReservation("completed");

	await expectRefusal(voidNoShow(reservation), "ILLEGAL_TRANSITION");
});
