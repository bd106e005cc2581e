import { useId, useLayoutEffect, useRef } from "react";
import { createPortal } from "react-dom";

/** A modal dialog that is open for as long as it is rendered. Escape calls `onClose`. */
const Dialog = ({ title, isWide = false, onClose, children }) => {
	const dialogRef = useRef(null);
	const titleId = useId();

	// Closing before React removes the element returns the focus to the opener.
	useLayoutEffect(() => {
		const dialog = dialogRef.current;
		dialog.showModal();
		return () => dialog.close();
	}, []);

	const requestClose = (event) => {
		event.preventDefault();
		event.stopPropagation();
		onClose();
	};

	// A page can prevent only the first of two cancel events in a row, but every key press.
	const handleKeyDown = (event) => {
		if (event.key === "Escape" && !event.nativeEvent.isComposing)
			requestClose(event);
	};

	return createPortal(
		<dialog
			ref={dialogRef}
			data-wide={isWide}
			aria-labelledby={titleId}
			onCancel={requestClose}
			onKeyDown={handleKeyDown}
		>
			<h2 id={titleId}>{title}</h2>
			{children}
		</dialog>,
		document.body,
	);
};

export default Dialog;
