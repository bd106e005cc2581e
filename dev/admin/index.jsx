import { createRoot } from "react-dom/client";
import App from "../../web-app/admin/src/App.jsx";
import { services } from "./services.js";

createRoot(document.getElementById("root")).render(<App services={services} />);
