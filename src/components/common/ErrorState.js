import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../utils/errors";
import EmptyState from "./EmptyState";

const ErrorState = ({ error, onRetry }) => {
	const { t } = useTranslation();
	return (
		<EmptyState
			illustration="cloud"
			title={t("common.loadFailed")}
			message={getErrorMessage(error)}
			actionLabel={t("common.retry")}
			onAction={onRetry}
		/>
	);
};

export default ErrorState;
