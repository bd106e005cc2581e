import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "../../../src/components/common/AppText";
import Card from "../../../src/components/common/Card";
import { SPACING } from "../../../src/utils/styles/theme";
import { services } from "../services";

const POLL_INTERVAL_MS = 2000;
const VISIBLE_MS = 4000;

/** Shows the newest recorded push as the system would, and passes a tap on to the app. */
const PushBanner = () => {
	const { pushService } = services;
	const { top } = useSafeAreaInsets();
	const { data: messages = [] } = useQuery({
		queryKey: ["devPushMessages"],
		queryFn: pushService.listMessages,
		refetchInterval: POLL_INTERVAL_MS,
	});
	const [dismissedCount, setDismissedCount] = useState(0);

	useEffect(() => {
		const timer = setTimeout(
			() => setDismissedCount(messages.length),
			VISIBLE_MS,
		);
		return () => clearTimeout(timer);
	}, [messages.length]);
	if (messages.length <= dismissedCount) return null;

	const message = messages.at(-1);
	const tapMessage = () => {
		setDismissedCount(messages.length);
		pushService.tapMessage(message);
	};

	return (
		<Card
			role="alert"
			onPress={tapMessage}
			style={[styles.banner, { top: top + SPACING.sm }]}
		>
			<AppText variant="bodyStrong">{message.title}</AppText>
			<AppText variant="caption">{message.body}</AppText>
		</Card>
	);
};

const styles = StyleSheet.create({
	banner: {
		position: "absolute",
		left: SPACING.sm,
		right: SPACING.sm,
		gap: 0,
		boxShadow: "0 6px 24px rgba(0, 0, 0, 0.35)",
	},
});

export default PushBanner;
