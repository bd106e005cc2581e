import { getErrorCode } from "../errors.js";
import { toInstant } from "../seoulTime.js";
import { displayNameSchema, findWithdrawalError } from "../users.js";

const DATE = "2027-01-15";

test.each([
	["requested", "19:59:59", null],
	["confirmed", "19:29:59", null],
	["confirmed", "19:30:00", "WITHDRAWAL_PAST_CANCELLATION_DEADLINE"],
	["checkedIn", "19:50:00", "WITHDRAWAL_DURING_VISIT"],
])(
	"withdrawing with a %s reservation for 20:00 at %s gives error=%s",
	(status, time, code) => {
		const error = findWithdrawalError({
			activeReservations: [{ status, startAt: toInstant(DATE, "20:00") }],
			hasPendingOrder: false,
			now: toInstant(DATE, time),
		});

		expect(getErrorCode(error)).toBe(code);
	},
);

test.each([
	["30 characters", true, "한".repeat(30)],
	["31 characters", false, "한".repeat(31)],
	["only invisible characters", false, "\u200E\u3164\u200D"],
])("a display name of %s has isValid=%s", (_, isValid, displayName) => {
	expect(displayNameSchema.isValidSync(displayName)).toBe(isValid);
});
