import { useTranslation } from "react-i18next";
import ConfirmDialog from "../common/ConfirmDialog.jsx";

const DiscardDialog = (props) => {
	const { t } = useTranslation();
	return (
		<ConfirmDialog
			title={t("discard.title")}
			message={t("discard.message")}
			cancelLabel={t("discard.stay")}
			confirmLabel={t("discard.leave")}
			isDestructive
			{...props}
		/>
	);
};

export default DiscardDialog;
