import { Mood } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACING } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Caption from "../../common/Caption";
import Chip from "../../common/Chip";
import Notice from "../../common/Notice";
import Row from "../../common/Row";
import Stack from "../../common/Stack";
import SuspensionNotice from "../SuspensionNotice";
import ReservationDateStrip from "./ReservationDateStrip";
import SlotGrid from "./SlotGrid";

const ICON_BY_MOOD = {
	[Mood.QUIET]: "book-outline",
	[Mood.SOCIAL]: "chatbubble-ellipses-outline",
};

const MoodPreferencePicker = ({ value, onChange }) => {
	const { t } = useTranslation();
	return (
		<Stack gap="sm" style={styles.moodPicker}>
			<Stack>
				<AppText variant="bodyStrong" role="heading">
					{t("reservationForm.moodTitle")}
				</AppText>
				<Caption>{t("reservationForm.moodHint")}</Caption>
			</Stack>
			<Row gap="sm" isWrapping style={styles.chips}>
				{Object.values(Mood).map((mood) => (
					<Chip
						key={mood}
						label={t(`moodPreferences.${mood}`)}
						icon={ICON_BY_MOOD[mood]}
						isSelected={mood === value}
						onPress={() => onChange(mood === value ? null : mood)}
					/>
				))}
			</Row>
		</Stack>
	);
};

const BarReserveTab = ({ bar, draft }) => {
	const { t } = useTranslation();
	return (
		<Stack gap="md" style={styles.tab}>
			<SuspensionNotice />
			{!bar.isAcceptingRequests && (
				<Notice
					tone="warning"
					icon="pause-circle"
					title={t("reservationForm.pausedTitle")}
					message={t("reservationForm.pausedMessage")}
				/>
			)}
			<ReservationDateStrip
				bar={bar}
				dates={draft.dates}
				selectedDate={draft.date}
				now={draft.now}
				onSelect={draft.selectDate}
			/>
			<SlotGrid draft={draft} />
			<MoodPreferencePicker
				value={draft.moodPreference}
				onChange={draft.setMoodPreference}
			/>
		</Stack>
	);
};

const styles = StyleSheet.create({
	tab: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
	moodPicker: { marginTop: SPACING.md },
	// A hitSlop does not reach outside the parent, so the padding holds it.
	chips: { paddingVertical: 5 },
});

export default BarReserveTab;
