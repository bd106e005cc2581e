import { useTranslation } from "react-i18next";
import Button from "./Button.jsx";
import Dialog from "./Dialog.jsx";
import ErrorNotice from "./ErrorNotice.jsx";

const ConfirmDialog = ({
	title,
	message,
	cancelLabel,
	confirmLabel,
	isDestructive,
	isBusy,
	error,
	onConfirm,
	onClose,
}) => {
	const { t } = useTranslation();
	return (
		<Dialog title={title} onClose={onClose}>
			<p className="muted">{message}</p>
			<ErrorNotice error={error} />
			<footer>
				<Button isDisabled={isBusy} onClick={onClose}>
					{cancelLabel ?? t("common.cancel")}
				</Button>
				<Button
					variant={isDestructive ? "danger" : "primary"}
					isBusy={isBusy}
					onClick={onConfirm}
				>
					{confirmLabel}
				</Button>
			</footer>
		</Dialog>
	);
};

export default ConfirmDialog;
