import { useTranslation } from "react-i18next";
import { IoRefresh } from "react-icons/io5";
import { getErrorMessage } from "../../utils/errors.js";
import Button from "./Button.jsx";
import EmptyState from "./EmptyState.jsx";

const ErrorState = ({ error, onRetry }) => {
	const { t } = useTranslation();
	return (
		<div role="alert">
			<EmptyState
				illustration="cloud"
				title={t("common.loadFailed")}
				message={getErrorMessage(error)}
			>
				<Button icon={IoRefresh} onClick={() => onRetry()}>
					{t("common.retry")}
				</Button>
			</EmptyState>
		</div>
	);
};

export default ErrorState;
