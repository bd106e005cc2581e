import { registerRootComponent } from "expo";
import App from "../../App";
import { automation } from "./automation";
import { services } from "./services";

globalThis.hanjariAutomation = automation;

const DevApp = () => <App services={services} />;

registerRootComponent(DevApp);
