import { getFreeCancellationDeadline } from "@hanjari/functions/domain/deadlines";
import { PARTY_SIZES } from "@hanjari/functions/domain/seats";
import { toSeoulDate } from "@hanjari/functions/domain/seoulTime";
import { useTranslation } from "react-i18next";
import { formatDayAndTime, formatTime } from "../../../utils/formatters";
import { formatClockTime } from "../../../utils/reservationText";
import AppText from "../../common/AppText";
import Row from "../../common/Row";
import SegmentedControl from "../../common/SegmentedControl";
import Stack from "../../common/Stack";

const getTitle = (t, { selectedSlot, now }) => {
	if (!selectedSlot) return t("reservationForm.noTimeTitle");

	const { startAt } = selectedSlot;
	return toSeoulDate(startAt) === toSeoulDate(now)
		? t("reservationForm.todayAt", { time: formatTime(startAt) })
		: formatDayAndTime(startAt);
};

const getCaption = (t, { selectedSlot, now }, isFull) => {
	if (!selectedSlot) return t("reservationForm.noTimeCaption");

	const { startAt, freeSeatCount } = selectedSlot;
	if (isFull)
		return freeSeatCount > 0
			? t("reservationForm.oneSeatLeft")
			: t("reservationForm.full");

	const deadline = getFreeCancellationDeadline(startAt);
	return now < deadline
		? t("reservationForm.freeCancellation", {
				time: formatClockTime(deadline, startAt),
			})
		: t("reservationForm.lateCancellation");
};

/** The chosen time with its cancellation deadline, beside the party size. */
const RequestSummary = ({ draft, isFull }) => {
	const { t } = useTranslation();
	return (
		<Row gap="sm">
			<Stack isFlexible accessible aria-live="polite">
				<AppText variant="bodyStrong">{getTitle(t, draft)}</AppText>
				<AppText variant="small" color="onSurfaceVariant">
					{getCaption(t, draft, isFull)}
				</AppText>
			</Stack>
			<SegmentedControl
				label={t("reservationForm.partySize")}
				options={PARTY_SIZES.map((partySize) => ({
					value: partySize,
					label: t("reservationForm.partySizeOption", { partySize }),
				}))}
				value={draft.partySize}
				onChange={draft.setPartySize}
			/>
		</Row>
	);
};

export default RequestSummary;
