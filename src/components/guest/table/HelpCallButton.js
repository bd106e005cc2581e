import { ServiceCallKind } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useServiceCall } from "../../../queries/serviceCalls";
import { MIN_TARGET_SIZE, SPACING } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Icon from "../../common/Icon";
import Touchable from "../../common/Touchable";

/** Small, with no sheet and no toast, so that the next seat notices nothing. */
const HelpCallButton = ({ session, serviceCalls }) => {
	const { t } = useTranslation();
	const { isOpen, isSending, sendCall } = useServiceCall({
		session,
		serviceCalls,
		kind: ServiceCallKind.HELP,
	});
	const isActive = isOpen || isSending;
	const color = isActive ? "primary" : "onSurfaceVariant";
	const label = t(isOpen ? "table.helpRequested" : "serviceCallKinds.help");

	return (
		<Touchable
			aria-label={label}
			aria-busy={isSending}
			accessibilityHint={t("table.helpHint")}
			disabled={isActive}
			onPress={sendCall}
			style={styles.button}
		>
			<Icon
				name={isActive ? "hand-left" : "hand-left-outline"}
				size={15}
				color={color}
			/>
			<AppText variant="caption" color={color} style={styles.label}>
				<AppText variant="captionStrong" color={color}>
					{label}
				</AppText>
				{!isOpen && ` · ${t("table.helpHint")}`}
			</AppText>
		</Touchable>
	);
};

const styles = StyleSheet.create({
	button: {
		minHeight: MIN_TARGET_SIZE,
		alignSelf: "center",
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.xs,
	},
	label: { flexShrink: 1 },
});

export default HelpCallButton;
