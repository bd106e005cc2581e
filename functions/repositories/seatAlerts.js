import { BarStatus, NotificationType } from "../domain/enums.js";
import { toRecord } from "../domain/records.js";
import { getFreeSeatCount } from "../domain/seats.js";
import { isBookableSlot } from "../domain/slots.js";
import { addUserNotification } from "./notifications.js";
import { getSnapshots } from "./records.js";
import { listSeatDayPaths, toSeatDays } from "./seatDays.js";
import { sweepQuery } from "./sweep.js";

export const queryFutureSeatAlerts = ({ firestore, now }) =>
	firestore
		.collection("seatAlerts")
		.where("startAt", ">", now)
		.orderBy("startAt");

export const readFreeSeatCount = async (
	{ firestore },
	transaction,
	bar,
	startAt,
) => {
	const snapshots = await getSnapshots(
		firestore,
		transaction,
		listSeatDayPaths(bar.id, [startAt]),
	);
	return getFreeSeatCount(bar, toSeatDays(snapshots), startAt);
};

// Deleting the alert with its notification makes the push a single one.
const sendAlertIfDue = (context, bar, { id, userId, startAt, partySize }) =>
	context.firestore.runTransaction(async (transaction) => {
		const alertSnapshot = await transaction.get(
			context.firestore.doc(`seatAlerts/${id}`),
		);
		if (!alertSnapshot.exists || !isBookableSlot(bar, startAt, context.now))
			return;
		if (
			partySize > (await readFreeSeatCount(context, transaction, bar, startAt))
		)
			return;

		transaction.delete(alertSnapshot.ref);
		addUserNotification(context, transaction, {
			userId,
			type: NotificationType.SEAT_FREED,
			params: {
				barId: bar.id,
				barName: bar.name,
				startAtMs: startAt.getTime(),
				partySize,
			},
		});
	});

/** Notifies each guest whose awaited time at `barId` can now be requested. */
export const sendDueSeatAlerts = async (context, barId) => {
	const bar = toRecord(await context.firestore.doc(`bars/${barId}`).get());
	if (bar?.status !== BarStatus.PUBLISHED || !bar.isAcceptingRequests) return;
	await sweepQuery(
		queryFutureSeatAlerts(context).where("barId", "==", barId),
		(alert) => sendAlertIfDue(context, bar, alert),
	);
};
