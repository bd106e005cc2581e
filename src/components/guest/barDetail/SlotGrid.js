import { toSeoulDate } from "@hanjari/functions/domain/seoulTime";
import { partition, range } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { formatInstant, formatTime } from "../../../utils/formatters";
import { MIN_TARGET_SIZE } from "../../../utils/styles/theme";
import Notice from "../../common/Notice";
import QueryFallback from "../../common/QueryFallback";
import RadioTile from "../../common/RadioTile";
import Skeleton from "../../common/Skeleton";
import SkeletonGroup from "../../common/SkeletonGroup";
import Stack from "../../common/Stack";
import TileGrid from "../../common/TileGrid";
import IconCaption from "../IconCaption";

const SKELETON_SLOT_COUNT = 12;

const SlotGridSkeleton = () => (
	<SkeletonGroup Container={TileGrid}>
		{range(SKELETON_SLOT_COUNT).map((index) => (
			<Skeleton key={index} height={MIN_TARGET_SIZE} />
		))}
	</SkeletonGroup>
);

const SlotGrid = ({ draft }) => {
	const { t } = useTranslation();
	const { date, slots, selectedSlot, selectSlot, seatDaysQuery } = draft;

	if (slots.length === 0) {
		return (
			<Notice
				icon="calendar"
				title={t("reservationForm.noSlotsTitle")}
				message={t("reservationForm.noSlotsMessage")}
			/>
		);
	}
	if (!seatDaysQuery.data)
		return (
			<QueryFallback query={seatDaysQuery} skeleton={<SlotGridSkeleton />} />
		);

	const [sameDaySlots, nextDaySlots] = partition(
		slots,
		({ startAt }) => toSeoulDate(startAt) === date,
	);

	// A full slot can be selected too, which offers a seat alert.
	const renderSlot = (slot) => {
		const time = formatTime(slot.startAt);
		return (
			<RadioTile
				key={time}
				label={time}
				aria-label={
					slot.isFull ? t("reservationForm.fullSlotLabel", { time }) : time
				}
				isSelected={slot === selectedSlot}
				isTaken={slot.isFull}
				onPress={() => selectSlot(slot)}
			/>
		);
	};

	return (
		<Stack gap="md" role="radiogroup" aria-label={t("reservationForm.time")}>
			{sameDaySlots.length > 0 && (
				<TileGrid>{sameDaySlots.map(renderSlot)}</TileGrid>
			)}
			{nextDaySlots.length > 0 && (
				<>
					<IconCaption
						icon="moon-outline"
						text={t("reservationForm.afterMidnight", {
							date: formatInstant(nextDaySlots[0].startAt, "day"),
						})}
					/>
					{<TileGrid>{nextDaySlots.map(renderSlot)}</TileGrid>}
				</>
			)}
			{slots.some(({ isFull }) => isFull) && (
				<IconCaption
					icon="notifications-outline"
					text={t("reservationForm.fullSlotHint")}
				/>
			)}
		</Stack>
	);
};

export default SlotGrid;
