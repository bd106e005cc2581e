import { NotificationType } from "../../../functions/domain/enums.js";
import { addMinutes } from "../../../functions/domain/seoulTime.js";
import { getFridayTime } from "../../../test/support/time.js";

export const captureNotifications = async (phone) => {
	const now = getFridayTime("19:12");
	const guest = await phone.seedGuest({
		notificationsReadAt: addMinutes(now, -200),
	});
	await phone.setNow(now);
	await phone.signInAs(guest, "Notifications");
	await phone.captureScreen("notifications/empty");

	const types = [
		NotificationType.FREE_CANCELLATION_ENDING,
		NotificationType.RESERVATION_CONFIRMED,
		NotificationType.SEAT_FREED,
		NotificationType.RESERVATION_EXPIRED,
		NotificationType.ORDER_REFUNDED,
	];
	for (const [index, type] of types.entries()) {
		await phone.seedRecord("notifications", {
			id: type,
			userId: guest.id,
			type,
			params: {
				barName: "달빛한잔",
				startAtMs: getFridayTime("20:00").getTime(),
				totalKrw: 12_000,
			},
			createdAt: addMinutes(now, -12 - 120 * index ** 2),
		});
	}
	await phone.waitForText("Your order was refunded");
	await phone.captureScreen("notifications/list");
	await phone.captureOffline("notifications/offline");
	await phone.captureReload("notifications/list", ["notifications"]);
};

export const capturePushDisabled = async (phone) => {
	await phone.callApp("setPushPermission", false);
	await phone.signInAs(await phone.seedGuest(), "Notifications");
	await phone.captureScreen("notifications/push-disabled");
};
