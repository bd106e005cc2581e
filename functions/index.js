import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { getMessaging } from "firebase-admin/messaging";
import { setGlobalOptions } from "firebase-functions/options";
import { createFunctions } from "./createFunctions.js";
import {
	getApnsOptions,
	getAppleSettings,
	getGatewaySettings,
	getIdentityHashKey,
	getKakaoSettings,
	SECRETS,
} from "./params.js";
import { createAppleClient } from "./services/appleClient.js";
import { createKakaoClient } from "./services/kakaoClient.js";
import { createPaymentGateway } from "./services/paymentGateway.js";
import { createPushSender } from "./services/pushSender.js";

initializeApp();
// Applies only to functions that are defined after this call.
setGlobalOptions({ secrets: Object.values(SECRETS) });

const services = {
	firestore: getFirestore(),
	adminAuth: getAuth(),
	clock: { getNow: () => new Date() },
	paymentGateway: createPaymentGateway({ getSettings: getGatewaySettings }),
	pushSender: createPushSender({ messaging: getMessaging(), getApnsOptions }),
	kakaoClient: createKakaoClient({
		origin: "https://kapi.kakao.com",
		getSettings: getKakaoSettings,
	}),
	appleClient: createAppleClient({
		origin: "https://appleid.apple.com",
		getSettings: getAppleSettings,
	}),
	getIdentityHashKey,
};

// An exported object would prefix every function's name with its own.
export const {
	acceptCancellation,
	answerInquiry,
	applyCatalogUpdate,
	assignOwner,
	blockSeats,
	cancelReservation,
	cancelReservationAsOwner,
	checkInGuestAsOwner,
	checkInReservation,
	closeOverdueTableSessions,
	closeTableSession,
	confirmReservation,
	createSeatAlert,
	deleteBarPhoto,
	deleteFaq,
	deleteSeatAlert,
	exchangeKakaoToken,
	expireReservationRequests,
	fanOutBarNotification,
	finishAbandonedImports,
	forwardAppleSignIn,
	getServerTime,
	importBars,
	liftSuspension,
	markNoShows,
	markNotificationsRead,
	markOrderServed,
	notifyFreedSeats,
	notifyServiceCall,
	openTableSession,
	payOrder,
	publishReview,
	pushNotification,
	reconcileOrders,
	refundOrder,
	registerAccount,
	registerCard,
	registerPushToken,
	rejectCancellation,
	rejectReservation,
	removeCard,
	removeMenuItem,
	reorderBarPhotos,
	reorderFaqs,
	reorderMenuItems,
	replyToReview,
	reportReview,
	requestCancellation,
	requestReservation,
	resolveReviewReport,
	resolveServiceCall,
	retryCardRemovals,
	retryWithdrawals,
	revokeOwner,
	saveBar,
	saveFaq,
	saveMenuItem,
	sendCancellationReminders,
	serveBarPhoto,
	setAcceptingRequests,
	setClosedDate,
	setDefaultCard,
	setDisplayName,
	setLanguage,
	setMenuItemAvailability,
	unblockSeats,
	unregisterPushToken,
	uploadBarPhoto,
	voidNoShow,
	withdrawAccount,
} = createFunctions(services);
