import { registerRootComponent } from "expo";
import App from "../../App";
import { automation } from "./automation";
import { services } from "./services";
import DevTools from "./tools/DevTools";

// The screenshot script drives the stand-ins itself, with no dev tools in the picture.
const isAutomated = globalThis.location?.search === "?automated";
if (isAutomated) globalThis.hanjariAutomation = automation;

const DevApp = () => (
	<App services={services}>{!isAutomated && <DevTools />}</App>
);

registerRootComponent(DevApp);
