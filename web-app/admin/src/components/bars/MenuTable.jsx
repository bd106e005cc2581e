import { useTranslation } from "react-i18next";
import { IoCreateOutline } from "react-icons/io5";
import {
	useRemoveMenuItem,
	useReorderMenuItems,
} from "../../queries/menuItems.js";
import { formatKrw } from "../../utils/formatters.js";
import Badge from "../common/Badge.jsx";
import DeleteButton from "../common/DeleteButton.jsx";
import ErrorNotice from "../common/ErrorNotice.jsx";
import IconButton from "../common/IconButton.jsx";
import Illustration from "../common/Illustration.jsx";
import ReorderButtons from "../common/ReorderButtons.jsx";
import Table from "../common/Table.jsx";

const MenuTable = ({ barId, menuItems, onEdit }) => {
	const { t } = useTranslation();
	const reorderMenuItems = useReorderMenuItems();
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

	const renderActions = (menuItem) => (
		<>
			<ReorderButtons
				ids={menuItems.map(({ id }) => id)}
				id={menuItem.id}
				name={menuItem.name}
				isBusy={reorderMenuItems.isPending}
				onReorder={(menuItemIds) =>
					reorderMenuItems.mutate({ barId, menuItemIds })
				}
			/>
			<IconButton
				icon={IoCreateOutline}
				label={t("common.editNamed", { name: menuItem.name })}
				onClick={() => onEdit(menuItem)}
			/>
			<DeleteButton
				name={menuItem.name}
				message={t("menu.deleteMessage")}
				mutation={removeMenuItem}
				variables={{ menuItemId: menuItem.id }}
			/>
		</>
	);

	return (
		<>
			<ErrorNotice error={reorderMenuItems.error} />
			<Table
				label={t("barTabs.menu")}
				columns={columns}
				rows={menuItems}
				renderActions={renderActions}
			/>
		</>
	);
};

export default MenuTable;
