import { noop } from "es-toolkit";
import { createContext, useContext, useEffect, useState } from "react";
import { clearActiveToast } from "../../utils/toast";
import ToastHost from "./ToastHost";

// The library sends a toast to the host that rendered last, even one under a
// modal, so the app's own host is mounted only while no modal has one.
const SetModalCountContext = createContext(noop);

export const ToastProvider = ({ children }) => {
	const [modalCount, setModalCount] = useState(0);
	useEffect(() => clearActiveToast, []);

	return (
		<SetModalCountContext value={setModalCount}>
			{children}
			{modalCount === 0 && <ToastHost />}
		</SetModalCountContext>
	);
};

/** Draws toasts inside a Modal, in place of the app's own host. */
export const ModalToastHost = () => {
	const setModalCount = useContext(SetModalCountContext);

	useEffect(() => {
		setModalCount((modalCount) => modalCount + 1);
		return () => setModalCount((modalCount) => modalCount - 1);
	}, [setModalCount]);

	return <ToastHost />;
};
