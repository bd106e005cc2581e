import { formatKrw } from "@hanjari/functions/domain/numberText";
import { useTranslation } from "react-i18next";
import {
	useRemoveMenuItem,
	useReorderMenuItems,
} from "../../queries/menuItems.js";
import Badge from "../common/Badge.jsx";
import Illustration from "../common/Illustration.jsx";
import OrderedTable from "../common/OrderedTable.jsx";

const MenuTable = ({ barId, menuItems, onEdit }) => {
	const { t } = useTranslation();
	const reorderMenuItems = useReorderMenuItems(barId);
	const removeMenuItem = useRemoveMenuItem();

	const columns = [
		{
			header: t("menu.name"),
			className: "wrapping",
			renderCell: ({ name, illustration }) => (
				<div className="media-row">
					<span className="thumbnail">
						<Illustration name={illustration} size={30} />
					</span>
					<strong>{name}</strong>
				</div>
			),
		},
		{
			header: t("menu.category"),
			renderCell: ({ category }) => t(`menuCategories.${category}`),
		},
		{
			header: t("menu.price"),
			className: "numeric",
			renderCell: ({ priceKrw }) => formatKrw(priceKrw),
		},
		{
			header: t("common.status"),
			renderCell: ({ available }) => (
				<Badge tone={available ? "success" : "neutral"}>
					{t(available ? "menu.available" : "menu.soldOut")}
				</Badge>
			),
		},
	];

	return (
		<OrderedTable
			label={t("barTabs.menu")}
			columns={columns}
			rows={menuItems}
			getRowName={({ name }) => name}
			reorderMutation={reorderMenuItems}
			deleteMutation={removeMenuItem}
			deleteMessage={t("menu.deleteMessage")}
			onEdit={onEdit}
		/>
	);
};

export default MenuTable;
