import { MINUTE_MS } from "@hanjari/functions/domain/seoulTime";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SECOND_MS, useNow } from "../../queries/clock";
import AppText from "./AppText";
import Icon from "./Icon";
import Row from "./Row";

const URGENT_REMAINING_MS = 5 * MINUTE_MS;

/** Reads the clock itself, so that each second renders nothing else. */
const Countdown = ({ deadline, color = "primary", urgentColor = color }) => {
	const { t } = useTranslation();
	const remainingMs = deadline - useNow(SECOND_MS);
	const textColor = remainingMs <= URGENT_REMAINING_MS ? urgentColor : color;

	return (
		<Row gap="xs">
			<Icon name="timer-outline" size={16} color={textColor} />
			<AppText
				variant="captionStrong"
				color={textColor}
				role="timer"
				style={styles.digits}
			>
				{remainingMs > 0
					? t("common.timeLeft", {
							minuteCount: Math.floor(remainingMs / MINUTE_MS),
							secondCount: Math.floor((remainingMs % MINUTE_MS) / SECOND_MS),
						})
					: t("common.timeUp")}
			</AppText>
		</Row>
	);
};

const styles = StyleSheet.create({
	digits: { fontVariant: ["tabular-nums"] },
});

export default Countdown;
