import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE, SPACING } from "../../utils/styles/theme";
import AppText from "./AppText";
import IconButton from "./IconButton";
import Row from "./Row";

/** The header of a pushed screen: Back, a centred title and an optional action. */
const ScreenHeader = ({ title, action }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<Row style={styles.header}>
			<IconButton
				icon="chevron-back"
				label={t("common.back")}
				onPress={() => navigation.goBack()}
			/>
			<AppText
				variant="subtitle"
				role="heading"
				align="center"
				numberOfLines={1}
				ellipsizeMode="middle"
				style={styles.title}
			>
				{title}
			</AppText>
			<View style={styles.action}>{action}</View>
		</Row>
	);
};

const styles = StyleSheet.create({
	header: { minHeight: 52, paddingHorizontal: SPACING.sm },
	title: { flex: 1 },
	action: { minWidth: MIN_TARGET_SIZE },
});

export default ScreenHeader;
