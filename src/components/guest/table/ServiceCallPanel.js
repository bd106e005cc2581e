import { ServiceCallKind } from "@hanjari/functions/domain/enums";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../../utils/styles/theme";
import Row from "../../common/Row";
import HelpCallButton from "./HelpCallButton";
import QuickRequestButton from "./QuickRequestButton";

const QUICK_REQUEST_KINDS = [
	ServiceCallKind.WATER,
	ServiceCallKind.WIPES,
	ServiceCallKind.CUTLERY,
];

const ServiceCallPanel = ({ session, serviceCalls }) => (
	<View style={styles.panel}>
		<Row gap="sm">
			{QUICK_REQUEST_KINDS.map((kind) => (
				<QuickRequestButton
					key={kind}
					session={session}
					serviceCalls={serviceCalls}
					kind={kind}
				/>
			))}
		</Row>
		<HelpCallButton session={session} serviceCalls={serviceCalls} />
	</View>
);

const styles = StyleSheet.create({
	// The help button's touch area already separates the panel from the next card.
	panel: { marginBottom: -SPACING.md },
});

export default ServiceCallPanel;
