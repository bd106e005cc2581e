import { MenuCategory } from "@hanjari/functions/domain/enums";
import { groupBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/common/EmptyState";
import QueryList from "../../components/common/QueryList";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import MenuCategoryCard from "../../components/owner/MenuCategoryCard";
import QueueSkeleton from "../../components/owner/QueueSkeleton";
import { useOwnBar } from "../../context/owner/OwnBarContext";
import { useMenuItems } from "../../queries/bars";

const MenuAvailabilityScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const menuQuery = useMenuItems(useOwnBar().id);
	const itemsByCategory = groupBy(
		menuQuery.data ?? [],
		({ category }) => category,
	);

	return (
		<Screen header={<ScreenHeader title={t("owner.menu.title")} />}>
			<QueryList
				query={menuQuery}
				data={Object.values(MenuCategory).filter(
					(category) => category in itemsByCategory,
				)}
				keyExtractor={(category) => category}
				skeleton={<QueueSkeleton />}
				emptyState={
					<EmptyState
						illustration="skewer"
						title={t("owner.menu.emptyTitle")}
						message={t("owner.menu.emptyMessage")}
						actionLabel={t("owner.menu.contactUs")}
						onAction={() =>
							navigation.navigate("ContactUs", { tab: "inquiries" })
						}
					/>
				}
				renderItem={({ item }) => (
					<MenuCategoryCard category={item} menuItems={itemsByCategory[item]} />
				)}
			/>
		</Screen>
	);
};

export default MenuAvailabilityScreen;
