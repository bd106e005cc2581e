import {
	impactAsync,
	ImpactFeedbackStyle,
	notificationAsync,
	NotificationFeedbackType,
} from "expo-haptics";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
	clamp,
	useAnimatedStyle,
	useSharedValue,
	withSpring,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useIsOnline } from "../../queries/connection";
import {
	RADIUS,
	SPACING,
	useColors,
	useStyles,
} from "../../utils/styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";

const THUMB_SIZE = 48;
const TRACK_HEIGHT = THUMB_SIZE + 2 * SPACING.xs;
const COMPLETION_RATIO = 0.85;
const SPRING = { duration: 250, dampingRatio: 1 };
const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

/**
 * Runs the async `onComplete` after a full swipe, shows progress until it
 * settles, then springs back. `disabledReason` disables it and replaces `label`.
 */
const SwipeSlider = ({ label, pendingLabel, disabledReason, onComplete }) => {
	const { t } = useTranslation();
	const colors = useColors();
	const styles = useStyles(createStyles);
	const [isPending, setIsPending] = useState(false);
	// State lags a render behind, so it alone would let a double activation through.
	const isRunning = useRef(false);
	const [maxOffset, setMaxOffset] = useState(0);
	const offset = useSharedValue(0);

	const reason = useIsOnline() ? disabledReason : t("errors.OFFLINE");
	const isDimmed = Boolean(reason) && !isPending;
	const isEnabled = !reason && !isPending;
	const text = isPending ? pendingLabel : reason || label;

	const runAction = async () => {
		if (isRunning.current) return;
		isRunning.current = true;
		setIsPending(true);
		offset.set(withSpring(maxOffset, SPRING));
		impactAsync(ImpactFeedbackStyle.Medium);
		try {
			await onComplete();
		} catch {
			// The mutation that failed shows its own message.
			notificationAsync(NotificationFeedbackType.Error);
		}
		isRunning.current = false;
		setIsPending(false);
		offset.set(withSpring(0, SPRING));
	};

	const panGesture = Gesture.Pan()
		.withTestId("swipe-gesture")
		.enabled(isEnabled)
		.activeOffsetX(4)
		.onUpdate(({ translationX }) =>
			offset.set(clamp(translationX, 0, maxOffset)),
		)
		.onEnd(({ translationX }, isSuccessful) => {
			if (isSuccessful && translationX >= maxOffset * COMPLETION_RATIO)
				scheduleOnRN(runAction);
			else offset.set(withSpring(0, SPRING));
		});

	const thumbStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: offset.get() }],
	}));
	const progressStyle = useAnimatedStyle(() => ({
		width: offset.get() + THUMB_SIZE,
	}));

	return (
		<View
			testID="swipe-track"
			accessible
			role="button"
			aria-label={text}
			aria-disabled={!isEnabled}
			aria-busy={isPending}
			accessibilityActions={ACCESSIBILITY_ACTIONS}
			onAccessibilityAction={isEnabled ? runAction : undefined}
			onAccessibilityTap={isEnabled ? runAction : undefined}
			onLayout={({ nativeEvent }) =>
				setMaxOffset(nativeEvent.layout.width - TRACK_HEIGHT)
			}
			style={[styles.track, isDimmed && styles.dimmedTrack]}
		>
			<Animated.View style={[styles.progress, progressStyle]} />
			<AppText
				variant="subtitle"
				color={isDimmed ? "onSurfaceVariant" : "onPrimary"}
				align="center"

				style={styles.label}
			>
				{text}
			</AppText>
			<GestureDetector gesture={panGesture}>
				<Animated.View style={[styles.thumb, thumbStyle]}>
					{isPending ? (
						<ActivityIndicator color={colors.primary} />
					) : (
						<Icon
							name="arrow-forward"
							size={22}
							color={isDimmed ? "outline" : "primary"}
						/>
					)}
				</Animated.View>
			</GestureDetector>
		</View>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		track: {
			minHeight: TRACK_HEIGHT,
			justifyContent: "center",
			borderRadius: RADIUS.full,
			backgroundColor: colors.primary,
		},
		dimmedTrack: { backgroundColor: colors.surfaceVariant },
		progress: {
			position: "absolute",
			left: SPACING.xs,
			height: THUMB_SIZE,
			borderRadius: RADIUS.full,
			backgroundColor: colors.onPrimary,
			opacity: 0.2,
		},
		label: {
			marginLeft: TRACK_HEIGHT,
			marginRight: SPACING.xl,
			userSelect: "none",
		},
		thumb: {
			position: "absolute",
			left: SPACING.xs,
			width: THUMB_SIZE,
			height: THUMB_SIZE,
			alignItems: "center",
			justifyContent: "center",
			borderRadius: RADIUS.full,
			backgroundColor: colors.surface,
		},
	});

export default SwipeSlider;
