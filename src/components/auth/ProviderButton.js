import Ionicons from "@expo/vector-icons/Ionicons";
import { Provider } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Image, StyleSheet } from "react-native";
import { PROVIDER_COLORS } from "../../utils/styles/colors";
import AppText from "../common/AppText";
import { BUTTON_SHAPE } from "../common/Button";
import Touchable from "../common/Touchable";

const MARK_SIZE = 18;

const ProviderMark = ({ provider, color }) => {
	if (provider === Provider.GOOGLE) {
		return (
			<Image
				source={require("../../../assets/images/google-mark.png")}
				style={styles.mark}
			/>
		);
	}
	return (
		<Ionicons
			name={provider === Provider.KAKAO ? "chatbubble" : "logo-apple"}
			size={MARK_SIZE}
			color={color}
		/>
	);
};

const ProviderButton = ({ provider, isLoading, disabled, onPress }) => {
	const { t } = useTranslation();
	const { background, border, foreground } = PROVIDER_COLORS[provider];
	const label = t(`signIn.continueWith.${provider}`);

	return (
		<Touchable
			aria-label={label}
			aria-busy={isLoading}
			disabled={disabled}
			onPress={onPress}
			style={[
				styles.button,
				{ backgroundColor: background, borderColor: border },
			]}
		>
			{isLoading ? (
				<ActivityIndicator color={foreground} />
			) : (
				<ProviderMark provider={provider} color={foreground} />
			)}
			<AppText variant="subtitle" style={{ color: foreground }}>
				{label}
			</AppText>
		</Touchable>
	);
};

const styles = StyleSheet.create({
	button: { ...BUTTON_SHAPE, borderWidth: 1 },
	mark: { width: MARK_SIZE, height: MARK_SIZE },
});

export default ProviderButton;
