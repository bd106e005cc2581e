import { useTranslation } from "react-i18next";
import { Linking, StyleSheet } from "react-native";
import {
	MIN_TARGET_SIZE,
	SPACING,
	useStyles,
} from "../../../utils/styles/theme";
import { showErrorToast } from "../../../utils/toast";
import AppText from "../../common/AppText";
import Touchable from "../../common/Touchable";

const COPYRIGHT_URL = "https://www.openstreetmap.org/copyright";

const MapCredit = () => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	return (
		<Touchable
			role="link"
			onPress={() => Linking.openURL(COPYRIGHT_URL).catch(showErrorToast)}
			style={styles.link}
		>
			<AppText variant="small" color="onSurfaceVariant" style={styles.text}>
				{t("map.credit")}
			</AppText>
		</Touchable>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		link: { minHeight: MIN_TARGET_SIZE, justifyContent: "flex-end" },
		text: {
			overflow: "hidden",
			paddingHorizontal: SPACING.xs,
			borderRadius: SPACING.xs,
			backgroundColor: colors.background,
		},
	});

export default MapCredit;
