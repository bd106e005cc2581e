import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import ListSkeleton from "../../components/common/ListSkeleton";
import QueryList from "../../components/common/QueryList";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import FindBarEmptyState from "../../components/guest/FindBarEmptyState";
import NotificationCard from "../../components/guest/notifications/NotificationCard";
import PushPermissionNotice from "../../components/guest/notifications/PushPermissionNotice";
import { useAccount } from "../../context/AccountContext";
import { useNow } from "../../queries/clock";
import { useIsOnline } from "../../queries/connection";
import {
	useMarkNotificationsRead,
	useNotifications,
} from "../../queries/notifications";
import { usePushDevice } from "../../queries/pushTokens";
import { isNotificationUnread } from "../../utils/notifications";

const useMarkReadWhileVisible = (latestNotification, readAt) => {
	const isFocused = useIsFocused();
	const isOnline = useIsOnline();
	const { mutate: markRead } = useMarkNotificationsRead();
	const unreadId =
		latestNotification && isNotificationUnread(latestNotification, readAt)
			? latestNotification.id
			: null;

	useEffect(() => {
		if (unreadId && isFocused && isOnline) markRead();
	}, [unreadId, isFocused, isOnline, markRead]);
};

const NotificationsScreen = () => {
	const { t } = useTranslation();
	const { notificationsReadAt } = useAccount().user;
	const now = useNow();
	const notificationsQuery = useNotifications();
	const isPushDenied = usePushDevice() === null;
	// The unread marks stay until the guest leaves the screen.
	const [initialReadAt] = useState(notificationsReadAt);
	useMarkReadWhileVisible(notificationsQuery.data?.[0], notificationsReadAt);

	return (
		<Screen header={<ScreenHeader title={t("notifications.title")} />}>
			<QueryList
				query={notificationsQuery}
				skeleton={<ListSkeleton thumbnailSize={36} />}
				ListHeaderComponent={isPushDenied ? PushPermissionNotice : null}
				renderItem={({ item }) => (
					<NotificationCard
						notification={item}
						isUnread={isNotificationUnread(item, initialReadAt)}
						now={now}
					/>
				)}
				emptyState={
					<FindBarEmptyState
						illustration="inbox"
						title={t("notifications.emptyTitle")}
						message={t("notifications.emptyMessage")}
					/>
				}
			/>
		</Screen>
	);
};

export default NotificationsScreen;
