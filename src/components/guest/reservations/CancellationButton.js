import {
	canCancelFreely,
	getNoShowDeadline,
} from "@hanjari/functions/domain/deadlines";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
	useCancelReservation,
	useRequestCancellation,
} from "../../../queries/reservations";
import { formatTime } from "../../../utils/formatters";
import Button from "../../common/Button";
import ConfirmSheet from "../../common/ConfirmSheet";
import Notice from "../../common/Notice";

/** Cancels directly until the deadline, and sends a cancellation request after it. */
const CancellationButton = ({ reservation, now, variant }) => {
	const { t } = useTranslation();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const directCancellation = useCancelReservation();
	const cancellationRequest = useRequestCancellation();

	const isDirect = canCancelFreely(reservation, now);
	const mode = isDirect ? "direct" : "request";
	const { mutate, isPending } = isDirect
		? directCancellation
		: cancellationRequest;
	const closeSheet = () => setIsSheetOpen(false);

	return (
		<>
			<Button
				label={t(`guestCancellation.${mode}.action`)}
				variant={variant}
				onPress={() => setIsSheetOpen(true)}
			/>
			{isSheetOpen && (
				<ConfirmSheet
					title={t(`guestCancellation.${mode}.title`)}
					message={t(`guestCancellation.${mode}.message`)}
					confirmLabel={t(`guestCancellation.${mode}.confirm`)}
					isLoading={isPending}
					onConfirm={() =>
						mutate({ reservationId: reservation.id }, { onSuccess: closeSheet })
					}
					onClose={closeSheet}
				>
					{!isDirect && (
						<Notice
							tone="warning"
							icon="alert-circle"
							title={t("guestCancellation.noShowTitle")}
							message={t("guestCancellation.noShowMessage", {
								time: formatTime(getNoShowDeadline(reservation.startAt)),
							})}
						/>
					)}
				</ConfirmSheet>
			)}
		</>
	);
};

export default CancellationButton;
