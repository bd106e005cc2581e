import { NotificationType } from "@hanjari/functions/domain/enums";
import { CommonActions, StackActions } from "@react-navigation/native";
import { createTabAction } from "./tabAction";

/** `readAt` is the user's `notificationsReadAt`, which starts as null. */
export const isNotificationUnread = (notification, readAt) =>
	readAt === null || notification.createdAt > readAt;

// A former owner still has owner notifications, but no owner tabs.
const createOwnerTabAction = (rootState, screen) =>
	rootState.routeNames.includes("OwnerTabs")
		? createTabAction(rootState, "OwnerTabs", screen)
		: CommonActions.navigate("Notifications");

/** Returns the navigation action for a tap on a push or on its row in the app. */
export const createNotificationAction = (rootState, { type, params = {} }) => {
	const { reservationId, barId, startAtMs, partySize } = params;
	switch (type) {
		case NotificationType.RESERVATION_CONFIRMED:
		case NotificationType.RESERVATION_REJECTED:
		case NotificationType.RESERVATION_EXPIRED:
		case NotificationType.RESERVATION_CANCELLED_BY_BAR:
		case NotificationType.CANCELLATION_ACCEPTED:
		case NotificationType.CANCELLATION_REJECTED:
		case NotificationType.FREE_CANCELLATION_ENDING:
		case NotificationType.NO_SHOW:
			return CommonActions.navigate("ReservationDetail", { reservationId });
		case NotificationType.SUSPENDED:
			return createTabAction(rootState, "GuestTabs", "MyPage");
		case NotificationType.ORDER_REFUNDED:
			return CommonActions.navigate("Receipt", { reservationId });
		case NotificationType.SEAT_FREED:
			// A Bar detail that is already open would keep its own selection.
			return StackActions.push("BarDetail", { barId, startAtMs, partySize });
		case NotificationType.INQUIRY_ANSWERED:
			return CommonActions.navigate("ContactUs", { tab: "inquiries" });
		case NotificationType.RESERVATION_REQUESTED:
		case NotificationType.CANCELLATION_REQUESTED:
			return createOwnerTabAction(rootState, "OwnerRequests");
		case NotificationType.RESERVATION_CANCELLED_BY_GUEST:
		case NotificationType.GUEST_CHECKED_IN:
			return createOwnerTabAction(rootState, "OwnerArrivals");
		case NotificationType.ORDER_PAID:
		case NotificationType.SERVICE_CALLED:
			return createOwnerTabAction(rootState, "OwnerOrders");
		default:
			return CommonActions.navigate("Notifications");
	}
};
