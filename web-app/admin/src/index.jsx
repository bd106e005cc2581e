import { createRoot } from "react-dom/client";
import App from "./App.jsx";
import { createServices } from "./config/services.js";

createRoot(document.getElementById("root")).render(
	<App services={createServices()} />,
);
