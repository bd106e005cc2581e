import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACING, useStyles } from "../../utils/styles/theme";
import AppText from "./AppText";
import IconButton from "./IconButton";
import Row from "./Row";
import ScrollContent from "./ScrollContent";
import Stack from "./Stack";
import { ModalToastHost } from "./ToastProvider";

// A Modal stays above every screen, also one that a tap on a push opens.
const useCloseOnScreenBlur = (onClose) => {
	const navigation = useContext(NavigationContext);
	useEffect(
		() => navigation?.addListener("blur", onClose),
		[navigation, onClose],
	);
};

// The keyboard shrinks the sheet, which would hide the field at the end of its content.
const SheetContent = ({ children }) => {
	const scrollViewRef = useRef(null);

	useEffect(() => {
		const subscription = Keyboard.addListener("keyboardDidShow", () =>
			scrollViewRef.current?.scrollToEnd(),
		);
		return () => subscription.remove();
	}, []);

	return <ScrollContent ref={scrollViewRef}>{children}</ScrollContent>;
};

/** A bottom sheet, shown while mounted. Android Back and the scrim call `onClose`. */
const Sheet = ({ title, footer, onClose, children }) => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	const { top, bottom } = useSafeAreaInsets();
	useCloseOnScreenBlur(onClose);

	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			animationType="fade"
			onRequestClose={onClose}
		>
			{/* A modal is its own window, so it needs its own gesture root and toasts. */}
			<GestureHandlerRootView>
				<KeyboardAvoidingView behavior="padding" style={styles.scrim}>
					<Pressable
						aria-hidden
						onPress={onClose}
						style={[styles.dismissArea, { minHeight: top + SPACING.xl }]}
					/>
					<View
						aria-modal
						onAccessibilityEscape={onClose}
						style={[styles.sheet, { paddingBottom: bottom }]}
					>
						<Row style={styles.header}>
							<AppText variant="title" role="heading" style={styles.title}>
								{title}
							</AppText>
							<IconButton
								icon="close"
								color="onSurfaceVariant"
								label={t("common.close")}
								onPress={onClose}
							/>
						</Row>
						<SheetContent>{children}</SheetContent>
						{footer && (
							<Stack gap="sm" style={styles.footer}>
								{footer}
							</Stack>
						)}
					</View>
				</KeyboardAvoidingView>
				<ModalToastHost />
			</GestureHandlerRootView>
		</Modal>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		scrim: { flex: 1, backgroundColor: colors.scrim },
		dismissArea: { flexGrow: 1 },
		sheet: {
			flexShrink: 1,
			borderTopLeftRadius: RADIUS.lg,
			borderTopRightRadius: RADIUS.lg,
			backgroundColor: colors.surface,
		},
		header: {
			paddingLeft: SPACING.gutter,
			paddingRight: SPACING.sm,
			paddingTop: SPACING.md,
		},
		title: { flex: 1 },
		footer: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
	});

export default Sheet;
