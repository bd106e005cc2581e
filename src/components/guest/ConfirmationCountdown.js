import moment from "moment";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SECOND_MS, useNow } from "../../queries/clock";
import AppText from "../common/AppText";

const formatRemainingTime = (remainingMs) => {
	const remaining = moment.duration(Math.max(0, remainingMs));
	const seconds = String(remaining.seconds()).padStart(2, "0");
	return `${Math.floor(remaining.asMinutes())}:${seconds}`;
};

/** Reads the clock itself, so that nothing around it renders each second. */
const ConfirmationCountdown = ({ deadline }) => {
	const { t } = useTranslation();
	const now = useNow(SECOND_MS);
	return (
		<AppText
			variant="captionStrong"
			color="onBrand"
			role="timer"
			style={styles.text}
		>
			{t("reservationDetail.remainingTime", {
				time: formatRemainingTime(deadline - now),
			})}
		</AppText>
	);
};

const styles = StyleSheet.create({
	text: { fontVariant: ["tabular-nums"] },
});

export default ConfirmationCountdown;
