import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CartProvider } from "../../../context/guest/CartContext";
import { useMenuItems } from "../../../queries/bars";
import { combineQueries } from "../../../queries/combineQueries";
import { useSessionOrders } from "../../../queries/orders";
import { useSessionServiceCalls } from "../../../queries/serviceCalls";
import Button from "../../common/Button";
import ConfirmSheet from "../../common/ConfirmSheet";
import QueryFallback from "../../common/QueryFallback";
import ScrollContent from "../../common/ScrollContent";
import CheckoutFooter from "./CheckoutFooter";
import RunningTotalCard from "./RunningTotalCard";
import ServiceCallPanel from "./ServiceCallPanel";
import TableMenu from "./TableMenu";
import TableSkeleton from "./TableSkeleton";

const OpenTable = ({ session, isClosing, onCloseTable }) => {
	const { t } = useTranslation();
	const [isConfirming, setIsConfirming] = useState(false);
	const tableQuery = combineQueries({
		menuItems: useMenuItems(session.barId),
		orders: useSessionOrders(session.id),
		serviceCalls: useSessionServiceCalls(session.id),
	});
	if (!tableQuery.data)
		return <QueryFallback query={tableQuery} skeleton={<TableSkeleton />} />;

	const { menuItems, orders, serviceCalls } = tableQuery.data;
	return (
		<CartProvider sessionId={session.id}>
			<ScrollContent>
				<ServiceCallPanel session={session} serviceCalls={serviceCalls} />
				<RunningTotalCard orders={orders} />
				<TableMenu menuItems={menuItems} />
				<Button
					label={t("table.close")}
					icon="exit-outline"
					variant="secondary"
					onPress={() => setIsConfirming(true)}
				/>
			</ScrollContent>
			<CheckoutFooter menuItems={menuItems} orders={orders} />
			{isConfirming && (
				<ConfirmSheet
					title={t("table.closeTitle")}
					message={t("table.closeMessage")}
					confirmLabel={t("table.close")}
					variant="primary"
					isLoading={isClosing}
					onConfirm={onCloseTable}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</CartProvider>
	);
};

export default OpenTable;
