import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../../context/AccountContext";
import { useRequestPushPermission } from "../../../queries/pushTokens";
import { useRequestReservation } from "../../../queries/reservations";
import Button from "../../common/Button";
import Footer from "../../common/Footer";
import SwipeSlider from "../../common/SwipeSlider";
import RequestSummary from "./RequestSummary";
import SeatAlertButton from "./SeatAlertButton";
import { useRequestRestrictions } from "./useRequestRestrictions";

const RequestFooter = ({ bar, draft }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { user } = useAccount();
	const { disabledReason, overlappingReservation } = useRequestRestrictions(
		bar,
		draft,
	);
	const { mutate: requestPushPermission } = useRequestPushPermission();
	const { mutateAsync: requestReservation, isPending } = useRequestReservation({
		onSuccess: () => requestPushPermission(),
	});

	const { selectedSlot, partySize, moodPreference } = draft;
	const visit = {
		barId: bar.id,
		startAtMs: selectedSlot?.startAt.getTime(),
		partySize,
	};
	// Listeners can report the guest's own request before its call returns.
	const isFull = Boolean(selectedSlot?.isFull) && !isPending;
	const isOverlapping = Boolean(overlappingReservation) && !isPending;

	const sendRequest = async () => {
		if (!user.defaultPaymentMethodId) {
			navigation.navigate("PaymentMethods", { isRequired: true });
			return;
		}
		const { reservationId } = await requestReservation({
			...visit,
			moodPreference,
		});
		if (navigation.isFocused())
			navigation.replace("ReservationDetail", { reservationId });
	};

	const openOverlappingReservation = () =>
		navigation.navigate("ReservationDetail", {
			reservationId: overlappingReservation.id,
		});

	return (
		<Footer>
			<RequestSummary draft={draft} isFull={isFull} />
			{isFull && !disabledReason ? (
				<SeatAlertButton {...visit} />
			) : (
				<SwipeSlider
					label={t("reservationForm.swipe")}
					pendingLabel={t("reservationForm.sending")}
					disabledReason={disabledReason}
					onComplete={sendRequest}
				/>
			)}
			{isOverlapping && (
				<Button
					label={t("reservationForm.viewOverlap")}
					variant="text"
					isCompact
					onPress={openOverlappingReservation}
				/>
			)}
		</Footer>
	);
};

export default RequestFooter;
