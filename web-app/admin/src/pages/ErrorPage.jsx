import { useRouteError } from "react-router";
import ErrorState from "../components/common/ErrorState.jsx";
import EntryLayout from "../components/layout/EntryLayout.jsx";

const ErrorPage = () => {
	const error = useRouteError();
	return (
		<EntryLayout>
			<ErrorState error={error} onRetry={() => window.location.reload()} />
		</EntryLayout>
	);
};

export default ErrorPage;
