import { createContext, useContext, useEffect, useState } from "react";
import { IoCheckmarkCircle } from "react-icons/io5";

const TOAST_DURATION_MS = 4000;

const ToastContext = createContext(null);

export const ToastProvider = ({ children }) => {
	const [toast, setToast] = useState(null);

	useEffect(() => {
		const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
		return () => clearTimeout(timer);
	}, [toast]);

	return (
		<ToastContext value={setToast}>
			{children}
			<div role="status">
				{toast && (
					<p className="toast">
						<IoCheckmarkCircle aria-hidden />
						{toast.message}
					</p>
				)}
			</div>
		</ToastContext>
	);
};

/** Returns a function that announces a success. A failure is shown beside its action. */
export const useShowToast = () => {
	const setToast = useContext(ToastContext);
	return (message) => setToast({ message });
};
