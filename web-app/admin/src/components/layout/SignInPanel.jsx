import { useTranslation } from "react-i18next";
import googleMarkUrl from "../../../../../assets/images/google-mark.png";
import { useSignIn } from "../../queries/session.js";
import Button from "../common/Button.jsx";
import ErrorNotice from "../common/ErrorNotice.jsx";
import EntryLayout from "./EntryLayout.jsx";

const GoogleMark = () => (
	<img src={googleMarkUrl} width={18} height={18} alt="" />
);

const SignInPanel = () => {
	const { t } = useTranslation();
	const signIn = useSignIn();
	return (
		<EntryLayout>
			<h1>{t("signIn.title")}</h1>
			<p className="muted">{t("signIn.message")}</p>
			<Button
				icon={GoogleMark}
				isBusy={signIn.isPending}
				onClick={() => signIn.mutate()}
			>
				{t("signIn.continueWithGoogle")}
			</Button>
			<ErrorNotice error={signIn.error} />
		</EntryLayout>
	);
};

export default SignInPanel;
