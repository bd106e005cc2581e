import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { queryClient, restoreOfflineCache } from "../config/queryClient";
import { useConnectionSync } from "./connection";

/** Renders `children` once the offline cache has been read. */
const QueryProvider = ({ children }) => {
	const [isRestored, setIsRestored] = useState(false);
	useConnectionSync();

	useEffect(() => {
		restoreOfflineCache().then(() => setIsRestored(true));
	}, []);

	return (
		<QueryClientProvider client={queryClient}>
			{isRestored && children}
		</QueryClientProvider>
	);
};

export default QueryProvider;
