import { QueryClient } from "@tanstack/react-query";

export const queryClient = new QueryClient({
	defaultOptions: {
		queries: {
			// A form must start from current data, and a sign-out must leave none behind.
			gcTime: 0,
			retry: false,
			networkMode: "always",
			refetchOnReconnect: true,
		},
		// The default mode would queue an offline write and send it later.
		mutations: { networkMode: "always" },
	},
});
