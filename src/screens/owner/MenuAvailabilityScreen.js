import { useTranslation } from "react-i18next";
import EmptyState from "../../components/common/EmptyState";
import QueryList from "../../components/common/QueryList";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import MenuCategoryCard from "../../components/owner/hub/MenuCategoryCard";
import QueueSkeleton from "../../components/owner/QueueSkeleton";
import { useOwnBar } from "../../context/owner/OwnBarContext";
import { useMenuItems } from "../../queries/bars";
import { listMenuSections } from "../../utils/menuSections";

const MenuAvailabilityScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const menuQuery = useMenuItems(useOwnBar().id);

	return (
		<Screen header={<ScreenHeader title={t("owner.menu.title")} />}>
			<QueryList
				query={menuQuery}
				data={listMenuSections(menuQuery.data ?? [])}
				keyExtractor={({ category }) => category}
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
				renderItem={({ item }) => <MenuCategoryCard {...item} />}
			/>
		</Screen>
	);
};

export default MenuAvailabilityScreen;
