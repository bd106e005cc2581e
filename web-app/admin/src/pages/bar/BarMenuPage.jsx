import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IoAdd } from "react-icons/io5";
import { useOutletContext } from "react-router";
import MenuItemDialog from "../../components/bars/MenuItemDialog.jsx";
import MenuTable from "../../components/bars/MenuTable.jsx";
import Button from "../../components/common/Button.jsx";
import Card from "../../components/common/Card.jsx";
import EmptyState from "../../components/common/EmptyState.jsx";
import QueryContent from "../../components/common/QueryContent.jsx";
import { useMenuItems } from "../../queries/menuItems.js";

const BarMenuPage = () => {
	const { t } = useTranslation();
	const { id: barId } = useOutletContext();
	const menuItemsQuery = useMenuItems(barId);
	const [dialogProps, setDialogProps] = useState(null);

	return (
		<Card
			title={t("barTabs.menu")}
			description={t("menu.description")}
			actions={
				<Button
					variant="primary"
					icon={IoAdd}
					onClick={() => setDialogProps({})}
				>
					{t("menu.add")}
				</Button>
			}
		>
			<QueryContent
				query={menuItemsQuery}
				empty={
					<EmptyState
						illustration="skewer"
						title={t("menu.emptyTitle")}
						message={t("menu.emptyMessage")}
					/>
				}
			>
				{(menuItems) => (
					<MenuTable
						barId={barId}
						menuItems={menuItems}
						onEdit={(menuItem) => setDialogProps({ menuItem })}
					/>
				)}
			</QueryContent>
			{dialogProps && (
				<MenuItemDialog
					barId={barId}
					{...dialogProps}
					onClose={() => setDialogProps(null)}
				/>
			)}
		</Card>
	);
};

export default BarMenuPage;
