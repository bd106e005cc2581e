import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { listMenuSections } from "../../../utils/menuSections";
import { SPACING } from "../../../utils/styles/theme";
import Card from "../../common/Card";
import Chip from "../../common/Chip";
import EmptyState from "../../common/EmptyState";
import TableMenuRow from "./TableMenuRow";

const TableMenu = ({ menuItems }) => {
	const { t } = useTranslation();
	const [selectedCategory, setSelectedCategory] = useState(null);
	const sections = listMenuSections(menuItems);
	const selectedItems = sections.find(
		({ category }) => category === selectedCategory,
	)?.menuItems;
	const visibleItems =
		selectedItems ?? sections.flatMap((section) => section.menuItems);

	if (menuItems.length === 0) {
		return (
			<EmptyState
				illustration="serviceBell"
				title={t("table.emptyMenuTitle")}
				message={t("table.emptyMenuMessage")}
			/>
		);
	}

	return (
		<Card style={styles.card}>
			<ScrollView
				horizontal
				showsHorizontalScrollIndicator={false}
				style={styles.chipStrip}
				contentContainerStyle={styles.chips}
			>
				<Chip
					label={t("common.all")}
					isSelected={!selectedItems}
					onPress={() => setSelectedCategory(null)}
				/>
				{sections.map(({ category }) => (
					<Chip
						key={category}
						label={t(`menuCategories.${category}`)}
						isSelected={category === selectedCategory}
						onPress={() => setSelectedCategory(category)}
					/>
				))}
			</ScrollView>
			{visibleItems.map((menuItem) => (
				<TableMenuRow key={menuItem.id} menuItem={menuItem} />
			))}
		</Card>
	);
};

const styles = StyleSheet.create({
	card: { gap: SPACING.lg },
	// The strip scrolls to the card's edges, and its padding holds the chips' hitSlop.
	chipStrip: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
	chips: {
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.sm,
	},
});

export default TableMenu;
