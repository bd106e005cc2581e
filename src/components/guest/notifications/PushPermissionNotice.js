import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import {
	usePushDevice,
	useRequestPushPermission,
} from "../../../queries/pushTokens";
import Button from "../../common/Button";
import Notice from "../../common/Notice";
import Stack from "../../common/Stack";

const PushPermissionNotice = () => {
	const { t } = useTranslation();
	const device = usePushDevice();
	const { mutate: requestPermission, isIdle: canPrompt } =
		useRequestPushPermission();
	if (device !== null) return null;

	return (
		<Stack gap="sm">
			<Notice
				tone="warning"
				icon="notifications-off"
				title={t("notifications.pushOffTitle")}
				message={t("notifications.pushOffMessage")}
			/>
			<Button
				label={
					canPrompt ? t("notifications.enablePush") : t("common.openSettings")
				}
				variant="secondary"
				isCompact
				onPress={() =>
					canPrompt ? requestPermission() : Linking.openSettings()
				}
			/>
		</Stack>
	);
};

export default PushPermissionNotice;
