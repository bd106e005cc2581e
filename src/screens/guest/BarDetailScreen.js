import { ErrorCode } from "@hanjari/functions/domain/errors";
import { useTranslation } from "react-i18next";
import QueryFallback from "../../components/common/QueryFallback";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import BarDetailContent from "../../components/guest/barDetail/BarDetailContent";
import BarDetailSkeleton from "../../components/guest/barDetail/BarDetailSkeleton";
import FindBarEmptyState from "../../components/guest/FindBarEmptyState";
import { useBar } from "../../queries/bars";
import { classifyError } from "../../utils/errors";

const BarDetailScreen = ({ route }) => {
	const { t } = useTranslation();
	const { barId, startAtMs, partySize } = route.params;
	const barQuery = useBar(barId);
	// The rules deny a bar that is no longer published, while its cached copy stays.
	const isUnpublished =
		Boolean(barQuery.error) &&
		classifyError(barQuery.error) === ErrorCode.PERMISSION_DENIED;

	if (isUnpublished) {
		return (
			<Screen background="surface" header={<ScreenHeader />}>
				<FindBarEmptyState
					illustration="moon"
					title={t("barDetail.unpublishedTitle")}
					message={t("barDetail.unpublishedMessage")}
				/>
			</Screen>
		);
	}
	if (!barQuery.data) {
		return (
			<Screen background="surface" header={<ScreenHeader />}>
				<QueryFallback query={barQuery} skeleton={<BarDetailSkeleton />} />
			</Screen>
		);
	}
	return (
		<Screen background="surface" isFullBleed>
			<BarDetailContent
				key={`${barId}-${startAtMs}`}
				bar={barQuery.data}
				startAtMs={startAtMs}
				partySize={partySize}
			/>
		</Screen>
	);
};

export default BarDetailScreen;
