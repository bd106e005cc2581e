import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useServiceCall } from "../../../queries/serviceCalls";
import { SPACING, useColors, useStyles } from "../../../utils/styles/theme";
import { showSuccessToast } from "../../../utils/toast";
import AppText from "../../common/AppText";
import Card from "../../common/Card";
import Icon from "../../common/Icon";
import Illustration from "../../common/Illustration";

const useResolutionToast = (isOpen, message) => {
	const wasOpen = useRef(isOpen);
	useEffect(() => {
		if (wasOpen.current && !isOpen) showSuccessToast(message);
		wasOpen.current = isOpen;
	}, [isOpen, message]);
};

const QuickRequestButton = ({ session, serviceCalls, kind }) => {
	const { t } = useTranslation();
	const colors = useColors();
	const styles = useStyles(createStyles);
	const { isOpen, isResolved, isSending, sendCall } = useServiceCall({
		session,
		serviceCalls,
		kind,
	});
	const kindName = t(`serviceCallKinds.${kind}`);
	const label = isOpen ? t("table.requested", { kind: kindName }) : kindName;
	useResolutionToast(isOpen, t("table.resolved", { kind: kindName }));

	return (
		<Card
			aria-label={
				isResolved ? t("table.resolvedLabel", { kind: kindName }) : label
			}
			aria-busy={isSending}
			disabled={isOpen || isSending}
			onPress={sendCall}
			style={[styles.button, isOpen && styles.open]}
		>
			<Illustration name={kind} size={32} />
			<AppText
				variant="captionStrong"
				color={isOpen ? "primary" : "onSurface"}
				align="center"
			>
				{label}
			</AppText>
			<View style={styles.indicator}>
				{isSending && <ActivityIndicator color={colors.primary} />}
				{!isSending && isResolved && (
					<Icon name="checkmark-circle" size={18} color="success" />
				)}
			</View>
		</Card>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		button: {
			flex: 1,
			alignSelf: "stretch",
			alignItems: "center",
			gap: 0,
			paddingHorizontal: SPACING.xs,
			paddingVertical: SPACING.sm,
			borderWidth: 1.5,
			borderColor: colors.surface,
		},
		open: {
			borderColor: colors.primary,
			backgroundColor: colors.primaryContainer,
		},
		indicator: { position: "absolute", top: SPACING.xs, right: SPACING.xs },
	});

export default QuickRequestButton;
