import { useBeforeUnload, useBlocker } from "react-router";
import DiscardDialog from "./DiscardDialog.jsx";

const preventUnload = (event) => event.preventDefault();

/** While rendered, asks before the operator leaves the page. */
const NavigationGuard = (dialogProps) => {
	const blocker = useBlocker(true);
	useBeforeUnload(preventUnload);
	if (blocker.state !== "blocked") return null;

	return (
		<DiscardDialog
			onConfirm={blocker.proceed}
			onClose={blocker.reset}
			{...dialogProps}
		/>
	);
};

export default NavigationGuard;
