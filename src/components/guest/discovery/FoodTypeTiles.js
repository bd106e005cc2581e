import { FoodType } from "@hanjari/functions/domain/enums";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useBarFilter } from "../../../context/guest/BarFilterContext";
import { RADIUS, SPACING, useStyles } from "../../../utils/styles/theme";
import AppText from "../../common/AppText";
import Illustration from "../../common/Illustration";
import Row from "../../common/Row";
import Touchable from "../../common/Touchable";

const ILLUSTRATION_BY_FOOD_TYPE = {
	[FoodType.KOREAN]: "stew",
	[FoodType.WESTERN]: "pasta",
	[FoodType.JAPANESE]: "sushi",
	[FoodType.ASIAN]: "noodles",
	[FoodType.OTHER]: "cocktail",
};

const FoodTypeTiles = () => {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	const { foodTypes, toggleFoodType } = useBarFilter();

	return (
		<Row style={styles.row}>
			{Object.values(FoodType).map((foodType) => {
				const isSelected = foodTypes.includes(foodType);
				return (
					<Touchable
						key={foodType}
						aria-selected={isSelected}
						onPress={() => toggleFoodType(foodType)}
						style={styles.cell}
					>
						<View style={[styles.tile, isSelected && styles.selectedTile]}>
							<Illustration
								name={ILLUSTRATION_BY_FOOD_TYPE[foodType]}
								size={34}
							/>
						</View>
						<AppText
							variant={isSelected ? "smallStrong" : "small"}
							color={isSelected ? "primary" : "onSurface"}
							numberOfLines={1}
							adjustsFontSizeToFit
						>
							{t(`foodTypes.${foodType}`)}
						</AppText>
					</Touchable>
				);
			})}
		</Row>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		// A cell is wider than its tile, and the outer tiles align with the gutter.
		row: { marginHorizontal: -6 },
		cell: { flex: 1, alignItems: "center", gap: SPACING.xs },
		tile: {
			width: "82%",
			height: 54,
			alignItems: "center",
			justifyContent: "center",
			borderWidth: 1.5,
			borderRadius: RADIUS.md,
			borderColor: colors.surfaceVariant,
			backgroundColor: colors.surfaceVariant,
		},
		selectedTile: {
			borderColor: colors.primary,
			backgroundColor: colors.primaryContainer,
		},
	});

export default FoodTypeTiles;
