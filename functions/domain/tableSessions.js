import { MAX_SEAT_LABEL_LENGTH } from "./limits.js";
import { createTextSchema } from "./schemas.js";

export const seatLabelSchema = createTextSchema({
	maxLength: MAX_SEAT_LABEL_LENGTH,
});

/** Returns the fields of a new `tableSessions` document, whose id is the reservation's. */
export const createTableSessionFields = ({
	reservation,
	seatLabel,
	verifiedByStaffId,
	now,
}) => ({
	reservationId: reservation.id,
	userId: reservation.userId,
	barId: reservation.barId,
	barName: reservation.barName,
	businessDate: reservation.businessDate,
	seatLabel,
	verifiedByStaffId,
	orderCount: 0,
	openedAt: now,
	closeDeadlineAt: reservation.closeDeadlineAt,
	closedAt: null,
});
