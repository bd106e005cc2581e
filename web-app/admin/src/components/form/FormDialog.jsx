import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useShowToast } from "../../context/ToastContext.jsx";
import Button from "../common/Button.jsx";
import Dialog from "../common/Dialog.jsx";
import ErrorNotice from "../common/ErrorNotice.jsx";
import DiscardDialog from "./DiscardDialog.jsx";
import NavigationGuard from "./NavigationGuard.jsx";
import SchemaForm from "./SchemaForm.jsx";
import { useSchemaForm } from "./useSchemaForm.js";

/** Runs `mutation` with `toPayload(values)`, and asks before it drops edits. */
const FormDialog = ({
	title,
	isWide,
	schema,
	initialValues,
	mutation,
	toPayload,
	submitLabel,
	successMessage,
	onClose,
	children,
}) => {
	const { t } = useTranslation();
	const showToast = useShowToast();
	const [isConfirmingClose, setIsConfirmingClose] = useState(false);
	const form = useSchemaForm({
		schema,
		initialValues,
		saveValues: (values) => mutation.mutateAsync(toPayload(values)),
		onSaved: () => {
			showToast(successMessage ?? t("common.saved"));
			onClose();
		},
	});
	const requestClose = () =>
		form.dirty ? setIsConfirmingClose(true) : onClose();

	return (
		<Dialog title={title} isWide={isWide} onClose={requestClose}>
			<SchemaForm form={form}>
				{children}
				<ErrorNotice error={mutation.error} />
				<footer>
					<Button onClick={requestClose}>{t("common.cancel")}</Button>
					<Button type="submit" variant="primary" isBusy={form.isSubmitting}>
						{submitLabel ?? t("common.save")}
					</Button>
				</footer>
			</SchemaForm>
			{form.dirty && <NavigationGuard />}
			{isConfirmingClose && (
				<DiscardDialog
					onConfirm={onClose}
					onClose={() => setIsConfirmingClose(false)}
				/>
			)}
		</Dialog>
	);
};

export default FormDialog;
