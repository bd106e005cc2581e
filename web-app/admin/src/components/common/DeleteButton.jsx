import { useTranslation } from "react-i18next";
import { IoTrashOutline } from "react-icons/io5";
import ConfirmButton from "./ConfirmButton.jsx";

const DeleteButton = ({ name, ...props }) => {
	const { t } = useTranslation();
	return (
		<ConfirmButton
			icon={IoTrashOutline}
			label={t("common.deleteNamed", { name })}
			title={t("common.deleteTitle", { name })}
			confirmLabel={t("common.delete")}
			successMessage={t("common.deleted")}
			isDestructive
			{...props}
		/>
	);
};

export default DeleteButton;
