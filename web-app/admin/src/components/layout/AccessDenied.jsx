import { useTranslation } from "react-i18next";
import { useSignOut } from "../../queries/session.js";
import Button from "../common/Button.jsx";
import ErrorNotice from "../common/ErrorNotice.jsx";
import Illustration from "../common/Illustration.jsx";
import EntryLayout from "./EntryLayout.jsx";

const AccessDenied = ({ email, operatorQuery }) => {
	const { t } = useTranslation();
	const signOut = useSignOut();
	return (
		<EntryLayout>
			<Illustration name="idCard" size={72} />
			<h1>{t("signIn.deniedTitle")}</h1>
			<p className="muted">{t("signIn.deniedMessage", { email })}</p>
			<Button variant="primary" onClick={() => signOut.mutate()}>
				{t("signIn.useAnotherAccount")}
			</Button>
			<Button
				isBusy={operatorQuery.isFetching}
				onClick={() => operatorQuery.refetch()}
			>
				{t("signIn.checkAgain")}
			</Button>
			<ErrorNotice error={operatorQuery.error} />
		</EntryLayout>
	);
};

export default AccessDenied;
