import { toSeoulDate } from "@hanjari/functions/domain/seoulTime";
import { partition, range } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatInstant, formatTime } from "../../../utils/formatters";
import {
	MIN_TARGET_SIZE,
	RADIUS,
	SPACING,
	useStyles,
} from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Notice from "../../common/Notice";
import QueryFallback from "../../common/QueryFallback";
import Skeleton from "../../common/Skeleton";
import Stack from "../../common/Stack";
import Touchable from "../../common/Touchable";
import IconCaption from "../IconCaption";

const SKELETON_SLOT_COUNT = 12;

const SlotGridSkeleton = () => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	return (
		<View
			accessible
			role="progressbar"
			aria-label={t("common.loading")}
			style={styles.grid}
		>
			{range(SKELETON_SLOT_COUNT).map((index) => (
				<View key={index} style={styles.cell}>
					<Skeleton height={MIN_TARGET_SIZE} />
				</View>
			))}
		</View>
	);
};

// A full slot can be selected too, which offers a seat alert.
const SlotButton = ({ slot, isSelected, onSelect }) => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	const time = formatTime(slot.startAt);
	const unselectedColor = slot.isFull ? "onSurfaceVariant" : "onSurface";

	return (
		<Touchable
			role="radio"
			aria-label={
				slot.isFull ? t("reservationForm.fullSlotLabel", { time }) : time
			}
			aria-checked={isSelected}
			onPress={() => onSelect(slot)}
			style={[
				styles.slot,
				slot.isFull && styles.fullSlot,
				isSelected && styles.selectedSlot,
			]}
		>
			<AppText
				variant={slot.isFull ? "body" : "bodyStrong"}
				color={isSelected ? "onPrimary" : unselectedColor}
				style={slot.isFull && styles.fullTime}
			>
				{time}
			</AppText>
		</Touchable>
	);
};

const SlotGrid = ({ draft }) => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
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

	const renderGrid = (gridSlots) => (
		<View style={styles.grid}>
			{gridSlots.map((slot) => (
				<View key={slot.startAt.getTime()} style={styles.cell}>
					<SlotButton
						slot={slot}
						isSelected={slot === selectedSlot}
						onSelect={selectSlot}
					/>
				</View>
			))}
		</View>
	);

	return (
		<Stack gap="md" role="radiogroup" aria-label={t("reservationForm.time")}>
			{sameDaySlots.length > 0 && renderGrid(sameDaySlots)}
			{nextDaySlots.length > 0 && (
				<>
					<IconCaption
						icon="moon-outline"
						text={t("reservationForm.afterMidnight", {
							date: formatInstant(nextDaySlots[0].startAt, "day"),
						})}
					/>
					{renderGrid(nextDaySlots)}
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

const createStyles = (colors) =>
	StyleSheet.create({
		grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
		cell: { width: "25%", padding: SPACING.xs },
		slot: {
			minHeight: MIN_TARGET_SIZE,
			alignItems: "center",
			justifyContent: "center",
			borderWidth: 1,
			borderRadius: RADIUS.sm,
			borderColor: colors.border,
		},
		fullSlot: {
			borderColor: colors.surfaceVariant,
			backgroundColor: colors.surfaceVariant,
		},
		selectedSlot: {
			borderColor: colors.primary,
			backgroundColor: colors.primary,
		},
		fullTime: { textDecorationLine: "line-through" },
	});

export default SlotGrid;
