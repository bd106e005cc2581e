import { MINUTE_MS } from "@hanjari/functions/domain/seoulTime";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SECOND_MS, useNow } from "../../queries/clock";
import { formatCountdown } from "../../utils/formatters";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Row from "../common/Row";

const URGENT_REMAINING_MS = 5 * MINUTE_MS;

/** Reads the clock itself, so that each second renders nothing else. */
const Countdown = ({ deadline }) => {
	const { t } = useTranslation();
	const remainingMs = deadline - useNow(SECOND_MS);
	const color = remainingMs <= URGENT_REMAINING_MS ? "error" : "primary";

	return (
		<Row gap="xs">
			<Icon name="timer-outline" size={16} color={color} />
			<AppText
				variant="captionStrong"
				color={color}
				role="timer"
				style={styles.digits}
			>
				{remainingMs > 0
					? t("owner.requests.timeLeft", {
							time: formatCountdown(remainingMs),
						})
					: t("owner.requests.timeUp")}
			</AppText>
		</Row>
	);
};

const styles = StyleSheet.create({ digits: { fontVariant: ["tabular-nums"] } });

export default Countdown;
