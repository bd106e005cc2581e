import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useIsOnline } from "../../queries/connection";
import { SPACING, useStyles } from "../../utils/styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Row from "./Row";

const OfflineBanner = () => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	const isOnline = useIsOnline();
	if (isOnline) return null;

	return (
		<Row gap="sm" accessible role="alert" style={styles.banner}>
			<Icon name="cloud-offline-outline" size={16} color="warning" />
			<AppText variant="captionStrong" color="warning" style={styles.text}>
				{t("common.offlineBanner")}
			</AppText>
		</Row>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		banner: {
			justifyContent: "center",
			paddingHorizontal: SPACING.gutter,
			paddingVertical: SPACING.sm,
			backgroundColor: colors.warningContainer,
		},
		text: { flexShrink: 1 },
	});

export default OfflineBanner;
