import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { RADIUS, SPACING, useStyles } from "../../utils/styles/theme";
import { showActiveToast } from "../../utils/toast";
import AppText from "./AppText";
import Icon from "./Icon";
import Row from "./Row";

const ToastMessage = ({ icon, message }) => {
	const styles = useStyles(createStyles);
	return (
		<Row gap="sm" style={styles.toast}>
			<Icon name={icon} color="onInverseSurface" />
			<AppText
				variant="bodyStrong"
				color="onInverseSurface"
				style={styles.message}
			>
				{message}
			</AppText>
		</Row>
	);
};

const TOAST_CONFIG = {
	success: ({ text1 }) => (
		<ToastMessage icon="checkmark-circle" message={text1} />
	),
	error: ({ text1 }) => <ToastMessage icon="alert-circle" message={text1} />,
};

// Below the header, so that a toast never covers Back.
const HEADER_CLEARANCE = 56;

/** Draws toasts, starting with the one that the previous host was showing. */
const ToastHost = () => {
	const { top } = useSafeAreaInsets();
	useEffect(() => showActiveToast(), []);
	return <Toast config={TOAST_CONFIG} topOffset={top + HEADER_CLEARANCE} />;
};

const createStyles = (colors) =>
	StyleSheet.create({
		toast: {
			alignSelf: "stretch",
			marginHorizontal: SPACING.gutter,
			paddingHorizontal: SPACING.lg,
			paddingVertical: SPACING.md,
			borderRadius: RADIUS.md,
			backgroundColor: colors.inverseSurface,
		},
		message: { flexShrink: 1 },
	});

export default ToastHost;
