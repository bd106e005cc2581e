import { ErrorCode, getErrorCode } from "@hanjari/functions/domain/errors";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import RegistrationForm from "../../components/auth/RegistrationForm";
import EmptyState from "../../components/common/EmptyState";
import IconButton from "../../components/common/IconButton";
import Screen from "../../components/common/Screen";
import { useEndSession } from "../../queries/session";
import {
	useProviderDisplayName,
	useRegisterAccount,
} from "../../queries/signIn";
import { SPACING } from "../../utils/styles/theme";

const AgeGateScreen = () => {
	const { t } = useTranslation();
	const registration = useRegisterAccount();
	const endSession = useEndSession();
	const providerDisplayName = useProviderDisplayName();

	if (getErrorCode(registration.error) === ErrorCode.UNDERAGE) {
		return (
			<Screen>
				<EmptyState
					illustration="softDrink"
					title={t("errors.UNDERAGE")}
					message={t("ageGate.blockedMessage")}
					actionLabel={t("ageGate.backToSignIn")}
					onAction={endSession}
				/>
			</Screen>
		);
	}

	return (
		<Screen
			header={
				<IconButton
					icon="chevron-back"
					label={t("ageGate.backToSignIn")}
					onPress={endSession}
					style={styles.backButton}
				/>
			}
		>
			{providerDisplayName !== undefined && (
				<RegistrationForm
					initialDisplayName={providerDisplayName ?? ""}
					registration={registration}
				/>
			)}
		</Screen>
	);
};

const styles = StyleSheet.create({
	backButton: { marginLeft: SPACING.sm, marginTop: SPACING.xs },
});

export default AgeGateScreen;
