import "./config/i18n.js";
import "./config/theme.js";
import "./styles/index.css";
import { QueryClientProvider } from "@tanstack/react-query";
import { RouterProvider } from "react-router/dom";
import { queryClient } from "./config/queryClient.js";
import { ServicesContext } from "./context/ServicesContext.js";
import { ToastProvider } from "./context/ToastContext.jsx";
import { router } from "./router.js";

// A transition would delay a filter control, whose value is in the URL.
const App = ({ services }) => (
	<ServicesContext value={services}>
		<QueryClientProvider client={queryClient}>
			<ToastProvider>
				<RouterProvider router={router} useTransitions={false} />
			</ToastProvider>
		</QueryClientProvider>
	</ServicesContext>
);

export default App;
