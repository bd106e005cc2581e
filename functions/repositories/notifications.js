// `writer` is the transaction or batch that makes the change being announced.
// A trigger sends the push once it has committed.

const addNotification = ({ firestore, now }, writer, collectionName, fields) =>
	writer.create(firestore.collection(collectionName).doc(), {
		...fields,
		createdAt: now,
	});

/** `notification` is `{ userId, type, params }`. */
export const addUserNotification = (context, writer, notification) =>
	addNotification(context, writer, "notifications", notification);

/** `notification` is `{ barId, type, params }`. A trigger finds the bar's owners. */
export const addBarNotification = (context, writer, notification) =>
	addNotification(context, writer, "barNotifications", notification);

/** Returns the `params` of every notification about `reservation`. */
export const toReservationParams = ({ id, barName, startAt, partySize }) => ({
	reservationId: id,
	barName,
	startAtMs: startAt.getTime(),
	partySize,
});
