// `writer` is the transaction or batch that makes the change being announced.
// A trigger sends the push once it has committed.

export const addUserNotification = (
	{ firestore, now },
	writer,
	{ userId, type, params },
) =>
	writer.create(firestore.collection("notifications").doc(), {
		userId,
		type,
		params,
		createdAt: now,
	});

/** Notifies a bar's owners, without reading who they are inside `writer`. */
export const addBarNotification = (
	{ firestore, now },
	writer,
	{ barId, type, params },
) =>
	writer.create(firestore.collection("barNotifications").doc(), {
		barId,
		type,
		params,
		createdAt: now,
	});

/** Returns the `params` of every notification about `reservation`. */
export const toReservationParams = ({ id, barName, startAt, partySize }) => ({
	reservationId: id,
	barName,
	startAtMs: startAt.getTime(),
	partySize,
});
