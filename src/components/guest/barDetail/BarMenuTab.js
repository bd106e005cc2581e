import { useTranslation } from "react-i18next";
import { useMenuItems } from "../../../queries/bars";
import { listMenuSections } from "../../../utils/menuSections";
import EmptyState from "../../common/EmptyState";
import ListSkeleton from "../../common/ListSkeleton";
import QueryFallback from "../../common/QueryFallback";
import MenuItemRow from "../MenuItemRow";
import BarSection from "./BarSection";

const BarMenuTab = ({ barId }) => {
	const { t } = useTranslation();
	const menuQuery = useMenuItems(barId);

	if (!menuQuery.data)
		return (
			<QueryFallback
				query={menuQuery}
				skeleton={<ListSkeleton thumbnailSize={52} />}
			/>
		);
	if (menuQuery.data.length === 0) {
		return (
			<EmptyState
				illustration="cocktail"
				title={t("barDetail.emptyMenuTitle")}
				message={t("barDetail.emptyMenuMessage")}
			/>
		);
	}

	return listMenuSections(menuQuery.data).map(({ category, menuItems }) => (
		<BarSection key={category} title={t(`menuCategories.${category}`)}>
			{menuItems.map((menuItem) => (
				<MenuItemRow key={menuItem.id} menuItem={menuItem} />
			))}
		</BarSection>
	));
};

export default BarMenuTab;
