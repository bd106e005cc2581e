import { NotificationType } from "@hanjari/functions/domain/enums";
import { getNotificationText } from "@hanjari/functions/domain/notificationText";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatElapsedTime } from "../../../utils/formatters";
import { createNotificationAction } from "../../../utils/notifications";
import AppText from "../../common/AppText";
import Card from "../../common/Card";
import Illustration from "../../common/Illustration";
import Row from "../../common/Row";
import Stack from "../../common/Stack";
import UnreadDot from "./UnreadDot";

const DEFAULT_ILLUSTRATION = "calendar";
const ILLUSTRATION_BY_TYPE = {
	[NotificationType.RESERVATION_CONFIRMED]: "confetti",
	[NotificationType.RESERVATION_EXPIRED]: "hourglass",
	[NotificationType.FREE_CANCELLATION_ENDING]: "bell",
	[NotificationType.NO_SHOW]: "cloud",
	[NotificationType.SUSPENDED]: "cloud",
	[NotificationType.ORDER_REFUNDED]: "card",
	[NotificationType.SEAT_FREED]: "chair",
	[NotificationType.INQUIRY_ANSWERED]: "speechBubble",
	[NotificationType.GUEST_CHECKED_IN]: "idCard",
	[NotificationType.ORDER_PAID]: "receipt",
	[NotificationType.SERVICE_CALLED]: "serviceBell",
};

const NotificationCard = ({ notification, isUnread, now }) => {
	const { t, i18n } = useTranslation();
	const navigation = useNavigation();
	// The server can be newer than the app.
	const isKnownType = Object.values(NotificationType).includes(
		notification.type,
	);
	const { title, body } = isKnownType
		? getNotificationText(notification, i18n.language)
		: {
				title: t("notifications.unknownTitle"),
				body: t("notifications.unknownMessage"),
			};
	const elapsedTime = formatElapsedTime(notification.createdAt, now);

	return (
		<Card
			aria-label={[
				isUnread && t("notifications.unread"),
				title,
				body,
				elapsedTime,
			]
				.filter(Boolean)
				.join(", ")}
			onPress={() =>
				navigation.dispatch(
					createNotificationAction(navigation.getState(), notification),
				)
			}
		>
			<Row gap="md" style={styles.row}>
				<Illustration
					name={ILLUSTRATION_BY_TYPE[notification.type] ?? DEFAULT_ILLUSTRATION}
					size={36}
				/>
				<Stack gap="xs" isFlexible>
					<AppText variant="bodyStrong">{title}</AppText>
					<AppText variant="caption">{body}</AppText>
					<AppText variant="small" color="onSurfaceVariant">
						{elapsedTime}
					</AppText>
				</Stack>
				{isUnread && <UnreadDot />}
			</Row>
		</Card>
	);
};

const styles = StyleSheet.create({
	row: { alignItems: "flex-start" },
});

export default NotificationCard;
