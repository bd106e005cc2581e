import { Provider } from "@hanjari/functions/domain/enums";
import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import ProviderButton from "../../components/auth/ProviderButton";
import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import Notice from "../../components/common/Notice";
import Screen from "../../components/common/Screen";
import Stack from "../../components/common/Stack";
import { usePushTokenInvalidation } from "../../queries/pushTokens";
import { useSignIn } from "../../queries/signIn";
import { getErrorMessage } from "../../utils/errors";
import { SPACING, useColors } from "../../utils/styles/theme";

const RETRY_DELAY_MS = 15_000;

const useIsSlow = ({ isPending, submittedAt }) => {
	const [slowAttemptTime, setSlowAttemptTime] = useState(null);
	useEffect(() => {
		if (!isPending) return;
		const timer = setTimeout(
			() => setSlowAttemptTime(submittedAt),
			RETRY_DELAY_MS,
		);
		return () => clearTimeout(timer);
	}, [isPending, submittedAt]);
	return isPending && slowAttemptTime === submittedAt;
};

const SignInScreen = () => {
	const { t } = useTranslation();
	const { brandBackground } = useColors();
	const signIn = useSignIn();
	const isSlow = useIsSlow(signIn);
	usePushTokenInvalidation();
	const clearBackground = `${brandBackground}00`;

	return (
		<Screen background="brandBackground" isFullBleed>
			<StatusBar style="light" />
			<ScrollView bounces={false} contentContainerStyle={styles.content}>
				<View style={styles.artwork} aria-hidden>
					<Image
						source={require("../../../assets/images/sign-in.png")}
						style={StyleSheet.absoluteFill}
					/>
					<LinearGradient
						colors={[
							brandBackground,
							clearBackground,
							clearBackground,
							brandBackground,
						]}
						locations={[0, 0.14, 0.8, 1]}
						style={StyleSheet.absoluteFill}
					/>
				</View>
				<Stack gap="xl" style={styles.body}>
					<Stack gap="sm">
						<AppText
							variant="display"
							color="onBrand"
							role="heading"
							style={styles.wordmark}
						>
							{t("common.appName")}
							<AppText variant="display" color="accent" style={styles.wordmark}>
								.
							</AppText>
						</AppText>
						<AppText color="onBrandVariant">{t("signIn.tagline")}</AppText>
					</Stack>
					<Stack gap="md">
						{signIn.error && (
							<Notice
								tone="error"
								icon="alert-circle"
								title={t("signIn.failed")}
								message={getErrorMessage(signIn.error)}
							/>
						)}
						{isSlow && (
							<Button
								label={t("signIn.retry")}
								icon="refresh"
								variant="secondary"
								onPress={() => signIn.mutate(signIn.variables)}
							/>
						)}
						{Object.values(Provider).map((provider) => (
							<ProviderButton
								key={provider}
								provider={provider}
								isLoading={signIn.isPending && signIn.variables === provider}
								disabled={signIn.isPending && !isSlow}
								onPress={() => signIn.mutate(provider)}
							/>
						))}
					</Stack>
					<AppText variant="small" color="onBrandVariant" align="center">
						{t("signIn.adultsOnly")}
					</AppText>
				</Stack>
			</ScrollView>
		</Screen>
	);
};

const styles = StyleSheet.create({
	content: { flexGrow: 1 },
	artwork: { flexGrow: 1, minHeight: 120 },
	body: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.gutter },
	wordmark: { fontSize: 38, lineHeight: 46 },
});

export default SignInScreen;
