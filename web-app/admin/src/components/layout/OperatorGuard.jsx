import { useTranslation } from "react-i18next";
import { useServerTime } from "../../queries/clock.js";
import { useAuthUser, useIsOperator } from "../../queries/session.js";
import ErrorState from "../common/ErrorState.jsx";
import AccessDenied from "./AccessDenied.jsx";
import AppLayout from "./AppLayout.jsx";
import EntryLayout from "./EntryLayout.jsx";
import SignInPanel from "./SignInPanel.jsx";

/** Renders the requested page for an operator only. The URL survives the sign-in. */
const OperatorGuard = () => {
	const { t } = useTranslation();
	const authUser = useAuthUser();
	const operatorQuery = useIsOperator(authUser);
	const serverTimeQuery = useServerTime();
	const pendingQueries = [operatorQuery, serverTimeQuery].filter(
		({ data }) => data === undefined,
	);
	const error = pendingQueries.find((query) => query.error)?.error;

	if (authUser === null) return <SignInPanel />;
	if (operatorQuery.data === false) {
		return (
			<AccessDenied email={authUser.email} operatorQuery={operatorQuery} />
		);
	}
	if (error) {
		return (
			<EntryLayout>
				<ErrorState
					error={error}
					onRetry={() => pendingQueries.forEach((query) => query.refetch())}
				/>
			</EntryLayout>
		);
	}
	if (pendingQueries.length > 0) {
		return (
			<div
				className="start-screen"
				role="status"
				aria-label={t("common.loading")}
			>
				<span className="spinner" />
			</div>
		);
	}
	return <AppLayout email={authUser.email} />;
};

export default OperatorGuard;
