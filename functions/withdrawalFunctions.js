import { logger } from "firebase-functions/logger";
import { object, string } from "yup";
import { requireGuest } from "./access.js";
import { defineCallable, defineSweep } from "./defineFunction.js";
import {
	CancelReason,
	DevicePlatform,
	OrderStatus,
	PointReason,
	Provider,
	UserStatus,
} from "./domain/enums.js";
import { toRecords } from "./domain/records.js";
import { Transition } from "./domain/reservationTransitions.js";
import { createEnumSchema } from "./domain/schemas.js";
import { findWithdrawalError, GUEST_CLAIMS } from "./domain/users.js";
import {
	deletePaymentMethod,
	purgeRemovedTokens,
	readPaymentMethods,
} from "./repositories/cards.js";
import { deleteSignIn, getKakaoLinkRef } from "./repositories/identities.js";
import { writePenaltyCarryOver } from "./repositories/penalties.js";
import { erasePersonalData } from "./repositories/personalData.js";
import { addPointEntry } from "./repositories/pointEntries.js";
import {
	enforceDeadline,
	queryActiveReservations,
} from "./repositories/reservations.js";
import { applyTransition } from "./repositories/reservationTransitions.js";
import { sweepQuery } from "./repositories/sweep.js";
import { getCallerRef, readActiveCaller } from "./repositories/users.js";

const WITHDRAWN_USER_FIELDS = {
	status: UserStatus.WITHDRAWN,
	...GUEST_CLAIMS,
	displayName: null,
	searchKeys: [],
	birthDate: null,
	providerSubject: null,
	defaultPaymentMethodId: null,
};

// A no-show that no sweep has recorded yet must count before the penalty is carried over.
const enforceOwnDeadlines = async (context) => {
	const { firestore, user } = context;
	const { docs } = await queryActiveReservations(firestore, user.id).get();
	for (const { id } of docs) await enforceDeadline(context, id);
};

/** Closes the account atomically, and leaves a `withdrawals` job for the rest. */
const closeAccount = (context) =>
	context.firestore.runTransaction(async (transaction) => {
		const { firestore, now } = context;
		const userId = context.user.id;
		const user = await readActiveCaller(context, transaction);

		const pendingOrders = await transaction.get(
			firestore
				.collection("orders")
				.where("userId", "==", userId)
				.where("status", "==", OrderStatus.PENDING),
		);
		const activeReservations = toRecords(
			await transaction.get(queryActiveReservations(firestore, userId)),
		);
		const cards = await readPaymentMethods(context, transaction);
		const error = findWithdrawalError({
			activeReservations,
			hasPendingOrder: !pendingOrders.empty,
			now,
		});
		if (error) throw error;

		for (const reservation of activeReservations) {
			await applyTransition(context, transaction, {
				reservation,
				transition: Transition.CANCEL_BY_GUEST,
				fields: { cancelReason: CancelReason.GUEST_WITHDREW },
			});
		}
		for (const card of cards)
			deletePaymentMethod(context, transaction, card.id);
		addPointEntry(context, transaction, {
			userId,
			delta: -user.pointsBalance,
			reason: PointReason.FORFEIT,
			refId: userId,
		});
		writePenaltyCarryOver(context, transaction, user);
		transaction.delete(getKakaoLinkRef(context, user));
		transaction.update(getCallerRef(context), WITHDRAWN_USER_FIELDS);
		transaction.create(firestore.doc(`withdrawals/${userId}`), {
			userId,
			provider: user.provider,
			providerSubject: user.providerSubject,
		});
	});

// Every step can run twice; the job is deleted only after all have succeeded.
const runWithdrawalJob = async (context, job) => {
	const { firestore, kakaoClient } = context;
	await deleteSignIn(context, job.userId);
	await erasePersonalData(firestore, job.userId);
	if (job.provider === Provider.KAKAO) {
		const hasSignedUpAgain = (await getKakaoLinkRef(context, job).get()).exists;
		if (!hasSignedUpAgain) await kakaoClient.unlinkUser(job.providerSubject);
	}
	await firestore.doc(`withdrawals/${job.userId}`).delete();
};

// Apple's code is single-use and short-lived, so a failure cannot be retried.
const revokeAppleAuthorization = ({ appleClient, user, payload }) =>
	appleClient
		.revokeAuthorization(payload.appleAuthorization)
		.catch((error) =>
			logger.error(`Apple revocation failed for userId=${user.id}`, error),
		);

export const withdrawAccount = defineCallable({
	authorize: requireGuest,
	schema: object({
		appleAuthorization: object({
			code: string().required().max(1024),
			platform: createEnumSchema(DevicePlatform),
		})
			.nullable()
			.default(null),
	}),
	handler: async (context) => {
		const { firestore, user, payload } = context;
		await enforceOwnDeadlines(context);
		await closeAccount(context);
		await Promise.all([
			payload.appleAuthorization && revokeAppleAuthorization(context),
			purgeRemovedTokens(context, user.id),
			sweepQuery(
				firestore.collection("withdrawals").where("userId", "==", user.id),
				(job) => runWithdrawalJob(context, job),
			),
		]);
	},
});

export const retryWithdrawals = defineSweep({
	handler: (context) =>
		sweepQuery(context.firestore.collection("withdrawals"), (job) =>
			runWithdrawalJob(context, job),
		),
});
