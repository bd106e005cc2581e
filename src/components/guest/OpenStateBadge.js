import {
	getOpenState,
	OpenStatus,
} from "@hanjari/functions/domain/openingHours";
import { useTranslation } from "react-i18next";
import { useNow } from "../../queries/clock";
import { formatTime } from "../../utils/formatters";
import Badge from "../common/Badge";

const TONE_BY_STATUS = {
	[OpenStatus.OPEN]: "success",
	[OpenStatus.OPENING_SOON]: "warning",
	[OpenStatus.OPENS_LATER]: "neutral",
	[OpenStatus.CLOSED]: "neutral",
	[OpenStatus.CLOSED_TODAY]: "error",
};

const OpenStateBadge = ({ bar }) => {
	const { t } = useTranslation();
	const { status, opensAt } = getOpenState(bar, useNow());
	return (
		<Badge
			label={t(`openStates.${status}`, {
				time: opensAt && formatTime(opensAt),
			})}
			tone={TONE_BY_STATUS[status]}
		/>
	);
};

export default OpenStateBadge;
