import { MINUTE_MS } from "@hanjari/functions/domain/seoulTime";
import { useTranslation } from "react-i18next";
import { SECOND_MS, useNow } from "../../../queries/clock";
import { formatElapsedTime } from "../../../utils/formatters";
import Badge from "../../common/Badge";

const URGENT_WAIT_MS = 5 * MINUTE_MS;
const RESOLUTION_MS = 10 * SECOND_MS;

const WaitingTimeBadge = ({ since }) => {
	useTranslation();
	const now = useNow(RESOLUTION_MS);
	return (
		<Badge
			label={formatElapsedTime(since, now)}
			tone={now - since >= URGENT_WAIT_MS ? "error" : "neutral"}
		/>
	);
};

export default WaitingTimeBadge;
