import { useTranslation } from "react-i18next";
import Button from "./Button.jsx";
import ErrorState from "./ErrorState.jsx";
import Notice from "./Notice.jsx";
import TableSkeleton from "./TableSkeleton.jsx";

/** Renders `children(data)`, or `empty` for an empty list or a missing record. */
const QueryContent = ({
	query,
	skeleton = <TableSkeleton />,
	empty,
	children,
}) => {
	const { t } = useTranslation();
	const { data, error, refetch } = query;
	if (data === undefined)
		return error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;

	// A failed refetch keeps the content, which may hold unsaved edits.
	return (
		<>
			{error && (
				<Notice tone="warning">
					{t("common.refreshFailed")}
					<Button onClick={() => refetch()}>{t("common.retry")}</Button>
				</Notice>
			)}
			{data === null || data.length === 0 ? empty : children(data)}
		</>
	);
};

export default QueryContent;
