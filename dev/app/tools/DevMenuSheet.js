import { addMinutes, DAY_MINUTES } from "@hanjari/functions/domain/seoulTime";
import { focusManager, useMutation } from "@tanstack/react-query";
import Chip from "../../../src/components/common/Chip";
import Sheet from "../../../src/components/common/Sheet";
import { useAccount } from "../../../src/context/AccountContext";
import { useNow } from "../../../src/queries/clock";
import { useIsOnline } from "../../../src/queries/connection";
import { formatDayAndTime } from "../../../src/utils/formatters";
import { LocationStatus } from "../../../src/utils/locationStatus";
import { TEST_ACCOUNTS } from "../../seed/testAccounts";
import { services } from "../services";
import ControlGroup from "./ControlGroup";
import { moveClock, switchAccount } from "./devActions";
import GatewayControls from "./GatewayControls";
import VisitControls from "./VisitControls";

const PHONE_ACCOUNTS = [
	TEST_ACCOUNTS.newUser,
	TEST_ACCOUNTS.guest,
	TEST_ACCOUNTS.owner,
];
const CLOCK_STEPS = {
	"+15 min": 15,
	"+30 min": 30,
	"+2 h": 120,
	"+1 day": DAY_MINUTES,
};
const LOCATION_FAILURES = {
	"Weak signal": LocationStatus.TIMED_OUT,
	"Location off": LocationStatus.SERVICES_OFF,
	"Permission denied": LocationStatus.PERMISSION_DENIED,
};

const DevMenuSheet = ({ onClose }) => {
	const { user } = useAccount();
	const now = useNow();
	const isOnline = useIsOnline();
	const { mutate: runAction } = useMutation({
		mutationFn: async (performAction) => {
			onClose();
			await performAction();
			// The app rereads its position, as on a return from the background.
			focusManager.onFocus();
		},
	});
	const renderAction = (label, performAction, isSelected) => (
		<Chip
			key={label}
			label={label}
			isSelected={isSelected}
			onPress={() => runAction(performAction)}
		/>
	);

	return (
		<Sheet title="Dev menu" onClose={onClose}>
			<ControlGroup title="Switch account">
				{PHONE_ACCOUNTS.map((account) =>
					renderAction(
						account.label,
						() => switchAccount(account),
						user?.providerSubject === account.providerSubject,
					),
				)}
			</ControlGroup>
			{user && <VisitControls runAction={runAction} />}
			<ControlGroup title={`Clock: ${formatDayAndTime(now)} in Seoul`}>
				{Object.entries(CLOCK_STEPS).map(([label, minuteCount]) =>
					renderAction(label, () => moveClock(addMinutes(now, minuteCount))),
				)}
				{renderAction("Real time", () => moveClock(new Date()))}
			</ControlGroup>
			<ControlGroup title="Phone">
				{renderAction(
					isOnline ? "Go offline" : "Go online",
					() => services.network.setOnline(!isOnline),
					!isOnline,
				)}
				{Object.entries(LOCATION_FAILURES).map(([label, status]) =>
					renderAction(label, () => services.location.setStatus(status)),
				)}
			</ControlGroup>
			<GatewayControls runAction={runAction} />
		</Sheet>
	);
};

export default DevMenuSheet;
