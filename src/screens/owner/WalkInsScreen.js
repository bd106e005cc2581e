import {
	getOpenState,
	OpenStatus,
} from "@hanjari/functions/domain/openingHours";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/common/EmptyState";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import WalkInPlanner from "../../components/owner/walkIns/WalkInPlanner";
import { useOwnBar } from "../../context/owner/OwnBarContext";
import { useNow } from "../../queries/clock";

const CLOSED_STATUSES = [OpenStatus.CLOSED, OpenStatus.CLOSED_TODAY];

const WalkInsScreen = () => {
	const { t } = useTranslation();
	const now = useNow();
	const { status, opensAt, closesAt } = getOpenState(useOwnBar(), now);
	const isOpen = status === OpenStatus.OPEN;

	return (
		<Screen header={<ScreenHeader title={t("owner.walkIns.title")} />}>
			{CLOSED_STATUSES.includes(status) ? (
				<EmptyState
					illustration="moon"
					title={t("owner.walkIns.closedTitle")}
					message={t("owner.walkIns.closedMessage")}
				/>
			) : (
				<WalkInPlanner
					startAt={isOpen ? now : opensAt}
					closesAt={closesAt}
					isOpen={isOpen}
				/>
			)}
		</Screen>
	);
};

export default WalkInsScreen;
