import { NotificationType } from "@hanjari/functions/domain/enums";
import { createNotificationAction } from "../notifications";

const createRootState = (
	tabsName,
	routeNames = ["OwnerTabs", "GuestTabs"],
) => ({
	routeNames,
	routes: [{ name: tabsName }],
});

const getTargetName = ({ payload }) => {
	const route = payload.routes?.[0] ?? payload;
	return route.params?.screen ?? route.name;
};

const EXPECTED_SCREEN_BY_TYPE = {
	reservationConfirmed: "ReservationDetail",
	reservationRejected: "ReservationDetail",
	reservationExpired: "ReservationDetail",
	reservationCancelledByBar: "ReservationDetail",
	cancellationAccepted: "ReservationDetail",
	cancellationRejected: "ReservationDetail",
	freeCancellationEnding: "ReservationDetail",
	noShow: "ReservationDetail",
	suspended: "MyPage",
	orderRefunded: "Receipt",
	seatFreed: "BarDetail",
	inquiryAnswered: "ContactUs",
	reservationRequested: "OwnerRequests",
	cancellationRequested: "OwnerRequests",
	reservationCancelledByGuest: "OwnerArrivals",
	guestCheckedIn: "OwnerArrivals",
	orderPaid: "OwnerOrders",
	serviceCalled: "OwnerOrders",
};

test.each(Object.values(NotificationType))(
	"opens the screen for %s",
	(type) => {
		const action = createNotificationAction(createRootState("OwnerTabs"), {
			type,
		});

		expect(getTargetName(action)).toBe(EXPECTED_SCREEN_BY_TYPE[type]);
	},
);

test("opens Notifications for a type that this version does not know", () => {
	const action = createNotificationAction(createRootState("GuestTabs"), {
		type: "addedLater",
	});

	expect(getTargetName(action)).toBe("Notifications");
});

test("opens Notifications for an owner's message once the role is revoked", () => {
	const action = createNotificationAction(
		createRootState("GuestTabs", ["GuestTabs"]),
		{
			type: NotificationType.ORDER_PAID,
		},
	);

	expect(getTargetName(action)).toBe("Notifications");
});
