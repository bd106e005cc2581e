import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAccount } from "../../../context/AccountContext";
import { useLatestNotification } from "../../../queries/notifications";
import { isNotificationUnread } from "../../../utils/notifications";
import { SPACING } from "../../../utils/styles/theme";
import IconButton from "../../common/IconButton";
import UnreadDot from "./UnreadDot";

const NotificationButton = () => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { user } = useAccount();
	const notification = useLatestNotification();
	const hasUnread =
		Boolean(notification) &&
		isNotificationUnread(notification, user.notificationsReadAt);

	return (
		<IconButton
			icon="notifications-outline"
			label={
				hasUnread ? t("notifications.unreadButton") : t("notifications.title")
			}
			onPress={() => navigation.navigate("Notifications")}
		>
			{hasUnread && <UnreadDot style={styles.dot} />}
		</IconButton>
	);
};

const styles = StyleSheet.create({
	dot: { position: "absolute", top: SPACING.sm, right: SPACING.sm },
});

export default NotificationButton;
