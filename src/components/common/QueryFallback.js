import { useTranslation } from "react-i18next";
import { useIsOnline } from "../../queries/connection";
import EmptyState from "./EmptyState";
import ErrorState from "./ErrorState";
import ListSkeleton from "./ListSkeleton";

/** What to show while `query` has no data: offline, its error, or `skeleton`. */
const QueryFallback = ({ query, skeleton = <ListSkeleton /> }) => {
	const { t } = useTranslation();
	const isOnline = useIsOnline();

	if (!isOnline) {
		return (
			<EmptyState
				illustration="antenna"
				title={t("common.notCachedTitle")}
				message={t("common.notCachedMessage")}
			/>
		);
	}
	if (query.error)
		return <ErrorState error={query.error} onRetry={query.refetch} />;
	return skeleton;
};

export default QueryFallback;
