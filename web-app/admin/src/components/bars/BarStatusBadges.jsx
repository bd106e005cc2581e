import { BarStatus } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import Badge from "../common/Badge.jsx";

const BarStatusBadges = ({ bar }) => {
	const { t } = useTranslation();
	return (
		<div className="row">
			<Badge tone={bar.status === BarStatus.PUBLISHED ? "success" : "neutral"}>
				{t(`barStatuses.${bar.status}`)}
			</Badge>
			{!bar.isAcceptingRequests && (
				<Badge tone="warning">{t("bars.paused")}</Badge>
			)}
		</div>
	);
};

export default BarStatusBadges;
