import { Mood } from "@hanjari/functions/domain/enums";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useBarFilter } from "../../../context/guest/BarFilterContext";
import { SPACING, useStyles } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Chip from "../../common/Chip";
import Row from "../../common/Row";
import Stack from "../../common/Stack";
import Touchable from "../../common/Touchable";
import FoodTypeTiles from "./FoodTypeTiles";
import RadiusSlider from "./RadiusSlider";
import SearchFrame from "./SearchFrame";

const BarFilterPanel = () => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const styles = useStyles(createStyles);
	const { mood: selectedMood, setMood } = useBarFilter();

	return (
		<Stack style={styles.panel}>
			<Touchable
				aria-label={t("search.label")}
				onPress={() => navigation.navigate("Search")}
				style={styles.searchButton}
			>
				<SearchFrame isAiSearch>
					<AppText
						color="onSurfaceVariant"
						numberOfLines={1}
						style={styles.placeholder}
					>
						{t("search.placeholder")}
					</AppText>
				</SearchFrame>
			</Touchable>
			<FoodTypeTiles />
			<RadiusSlider />
			<Row gap="sm" isWrapping>
				{[null, ...Object.values(Mood)].map((mood) => (
					<Chip
						key={mood}
						label={mood ? t(`moods.${mood}`) : t("home.anyMood")}
						isSelected={mood === selectedMood}
						onPress={() => setMood(mood)}
					/>
				))}
			</Row>
		</Stack>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		// The panel spans the list that it heads, gutters included.
		panel: {
			marginHorizontal: -SPACING.gutter,
			paddingHorizontal: SPACING.gutter,
			paddingTop: SPACING.sm,
			paddingBottom: SPACING.md,
			backgroundColor: colors.surface,
		},
		searchButton: { marginBottom: SPACING.md },
		placeholder: { flex: 1 },
	});

export default BarFilterPanel;
