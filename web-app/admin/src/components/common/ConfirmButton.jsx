import { attemptAsync } from "es-toolkit";
import { useState } from "react";
import { useShowToast } from "../../context/ToastContext.jsx";
import Button from "./Button.jsx";
import ConfirmDialog from "./ConfirmDialog.jsx";
import IconButton from "./IconButton.jsx";

/** A button that asks before it runs `mutation` with `variables`. With `icon`, it shows no text. */
const ConfirmButton = ({
	label,
	icon,
	variant,
	mutation,
	variables,
	successMessage,
	...dialogProps
}) => {
	const [isOpen, setIsOpen] = useState(false);
	const showToast = useShowToast();

	const openDialog = () => {
		mutation.reset();
		setIsOpen(true);
	};

	const runMutation = async () => {
		const [error] = await attemptAsync(() => mutation.mutateAsync(variables));
		// A dialog that was closed while waiting reopens to show the failure.
		setIsOpen(Boolean(error));
		if (!error) showToast(successMessage);
	};

	return (
		<>
			{icon ? (
				<IconButton icon={icon} label={label} onClick={openDialog} />
			) : (
				<Button variant={variant} onClick={openDialog}>
					{label}
				</Button>
			)}
			{isOpen && (
				<ConfirmDialog
					confirmLabel={label}
					isBusy={mutation.isPending}
					error={mutation.error}
					onConfirm={runMutation}
					onClose={() => setIsOpen(false)}
					{...dialogProps}
				/>
			)}
		</>
	);
};

export default ConfirmButton;
