import { useQuery } from "@tanstack/react-query";
import { lowerCase, upperFirst } from "es-toolkit";
import Chip from "../../../src/components/common/Chip";
import { callFunction } from "../../../src/queries/writes";
import {
	ACCEPTED_CARD_NUMBER,
	DECLINED_CARD_NUMBER,
	GatewayMode,
} from "../../fakes/fakePaymentGateway";
import { services } from "../services";
import ControlGroup from "./ControlGroup";

const GatewayControls = ({ runAction }) => {
	const { data: currentMode } = useQuery({
		queryKey: ["devGatewayMode"],
		queryFn: () => callFunction(services.functions, "devGetGatewayMode"),
	});
	const setMode = (mode) =>
		callFunction(services.functions, "devSetGatewayMode", { mode });

	return (
		<ControlGroup
			title="Card gateway"
			hint={`${ACCEPTED_CARD_NUMBER} is accepted and ${DECLINED_CARD_NUMBER} is declined.`}
		>
			{Object.values(GatewayMode).map((mode) => (
				<Chip
					key={mode}
					label={upperFirst(lowerCase(mode))}
					isSelected={mode === currentMode}
					onPress={() => runAction(() => setMode(mode))}
				/>
			))}
		</ControlGroup>
	);
};

export default GatewayControls;
