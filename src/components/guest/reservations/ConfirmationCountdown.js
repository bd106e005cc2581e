import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SECOND_MS, useNow } from "../../../queries/clock";
import { formatCountdown } from "../../../utils/formatters";
import AppText from "../../common/AppText";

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
				time: formatCountdown(deadline - now),
			})}
		</AppText>
	);
};

const styles = StyleSheet.create({
	text: { fontVariant: ["tabular-nums"] },
});

export default ConfirmationCountdown;
