import { useTranslation } from "react-i18next";
import { useRequestPushPermission } from "../../../queries/pushTokens";
import {
	useCreateSeatAlert,
	useDeleteSeatAlert,
	useSeatAlerts,
} from "../../../queries/seatAlerts";
import { showSuccessToast } from "../../../utils/toast";
import Button from "../../common/Button";

const SeatAlertButton = ({ barId, startAtMs, partySize }) => {
	const { t } = useTranslation();
	const { mutate: requestPushPermission } = useRequestPushPermission();
	const creation = useCreateSeatAlert({
		onSuccess: () => {
			showSuccessToast(t("seatAlerts.created"));
			requestPushPermission();
		},
	});
	const deletion = useDeleteSeatAlert();
	const seatAlert = useSeatAlerts().data?.find(
		(alert) =>
			alert.barId === barId &&
			alert.startAt.getTime() === startAtMs &&
			alert.partySize === partySize,
	);

	return seatAlert ? (
		<Button
			label={t("seatAlerts.remove")}
			icon="notifications-off-outline"
			variant="neutral"
			isLoading={deletion.isPending}
			onPress={() => deletion.mutate({ seatAlertId: seatAlert.id })}
		/>
	) : (
		<Button
			label={t("seatAlerts.create")}
			icon="notifications"
			isLoading={creation.isPending}
			onPress={() => creation.mutate({ barId, startAtMs, partySize })}
		/>
	);
};

export default SeatAlertButton;
