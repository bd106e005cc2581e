import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSignOut } from "../../../queries/account";
import ConfirmSheet from "../../common/ConfirmSheet";
import ListRow from "../../common/ListRow";

const SignOutRow = () => {
	const { t } = useTranslation();
	const [isConfirming, setIsConfirming] = useState(false);
	const signOut = useSignOut();
	return (
		<>
			<ListRow
				icon="log-out-outline"
				title={t("myPage.signOut")}
				onPress={() => setIsConfirming(true)}
			/>
			{isConfirming && (
				<ConfirmSheet
					title={t("myPage.signOutTitle")}
					message={t("myPage.signOutMessage")}
					confirmLabel={t("myPage.signOut")}
					variant="primary"
					isLoading={signOut.isPending}
					onConfirm={signOut.mutate}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</>
	);
};

export default SignOutRow;
