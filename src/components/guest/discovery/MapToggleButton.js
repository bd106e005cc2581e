import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
	MIN_TARGET_SIZE,
	RADIUS,
	SPACING,
	useStyles,
} from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Icon from "../../common/Icon";
import Touchable from "../../common/Touchable";

/** The bottom padding that keeps the end of a list clear of the button. */
export const MAP_TOGGLE_CLEARANCE = MIN_TARGET_SIZE + 2 * SPACING.lg;

const MapToggleButton = ({ isFloating = false }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const styles = useStyles(createStyles);
	return (
		<Touchable
			onPress={() => navigation.navigate("Map")}
			style={[styles.button, isFloating && styles.floating]}
		>
			<Icon name="map" size={16} color="onInverseSurface" />
			<AppText variant="bodyStrong" color="onInverseSurface">
				{t("home.map")}
			</AppText>
		</Touchable>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		floating: { position: "absolute", bottom: SPACING.lg },
		button: {
			alignSelf: "center",
			minHeight: MIN_TARGET_SIZE,
			flexDirection: "row",
			alignItems: "center",
			gap: 6,
			paddingHorizontal: SPACING.gutter,
			borderRadius: RADIUS.full,
			backgroundColor: colors.inverseSurface,
			boxShadow: `0 6px 14px -4px ${colors.scrim}`,
		},
	});

export default MapToggleButton;
