import { MINUTE_MS } from "@hanjari/functions/domain/seoulTime";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useOwnBar } from "../../../context/owner/OwnBarContext";
import { useBlockSeats } from "../../../queries/seatBlocks";
import { formatTime } from "../../../utils/formatters";
import { SPACING } from "../../../utils/styles/theme";
import { showSuccessToast } from "../../../utils/toast";
import Button from "../../common/Button";
import Footer from "../../common/Footer";
import Row from "../../common/Row";
import SectionTitle from "../../common/SectionTitle";
import SegmentedControl from "../../common/SegmentedControl";

const QUICK_SEAT_COUNTS = [1, 2, 3, 4];
const DURATIONS = [
	{ minuteCount: 60, labelKey: "owner.walkIns.oneHour" },
	{ minuteCount: 120, labelKey: "owner.walkIns.twoHours" },
	{ minuteCount: null, labelKey: "owner.walkIns.untilClosing" },
];
const DEFAULT_DURATION_MINUTES = 120;

/** One tap blocks seats from `startAt`, which is now or, before it, the opening time. */
const BlockSeatsFooter = ({ startAt, closesAt, isOpen }) => {
	const { t } = useTranslation();
	const { seats } = useOwnBar();
	const [minuteCount, setMinuteCount] = useState(DEFAULT_DURATION_MINUTES);
	const blocking = useBlockSeats({
		onSuccess: (_result, { seatCount }) =>
			showSuccessToast(t("owner.walkIns.blocked", { count: seatCount })),
	});
	const seatCounts = [
		...QUICK_SEAT_COUNTS.filter((count) => count < seats),
		seats,
	];
	const durationMinutes = minuteCount ?? (closesAt - startAt) / MINUTE_MS;

	return (
		<Footer>
			<SectionTitle>
				{isOpen
					? t("owner.walkIns.fromNow")
					: t("owner.walkIns.fromOpening", { time: formatTime(startAt) })}
			</SectionTitle>
			<SegmentedControl
				label={t("owner.walkIns.duration")}
				options={DURATIONS.map((duration) => ({
					value: duration.minuteCount,
					label: t(duration.labelKey),
				}))}
				value={minuteCount}
				onChange={setMinuteCount}
			/>
			<Row gap="sm">
				{seatCounts.map((seatCount) => (
					<Button
						key={seatCount}
						label={seatCount === seats ? t("common.all") : `+${seatCount}`}
						aria-label={t("owner.walkIns.block", { count: seatCount })}
						disabled={blocking.isPending}
						onPress={() =>
							blocking.mutate({
								seatCount,
								startAtMs: startAt.getTime(),
								durationMinutes,
							})
						}
						style={styles.button}
					/>
				))}
			</Row>
		</Footer>
	);
};

const styles = StyleSheet.create({
	button: { flex: 1, paddingHorizontal: SPACING.xs },
});

export default BlockSeatsFooter;
