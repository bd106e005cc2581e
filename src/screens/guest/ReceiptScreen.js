import { useTranslation } from "react-i18next";
import EmptyState from "../../components/common/EmptyState";
import QueryFallback from "../../components/common/QueryFallback";
import QueryList from "../../components/common/QueryList";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import ReceiptOrderCard from "../../components/guest/table/ReceiptOrderCard";
import ReceiptSummaryCard from "../../components/guest/table/ReceiptSummaryCard";
import WriteReviewFooter from "../../components/guest/table/WriteReviewFooter";
import { CartProvider } from "../../context/guest/CartContext";
import { combineQueries } from "../../queries/combineQueries";
import { useSessionOrders } from "../../queries/orders";
import { useIsTableOpen, useTableSession } from "../../queries/tableSessions";

const Receipt = ({ reservationId }) => {
	const { t } = useTranslation();
	const sessionQuery = useTableSession(reservationId);
	const ordersQuery = useSessionOrders(reservationId);
	const isTableOpen = useIsTableOpen(sessionQuery.data);
	const receiptQuery = combineQueries({
		session: sessionQuery,
		orders: ordersQuery,
	});
	if (!receiptQuery.data) return <QueryFallback query={receiptQuery} />;

	const { session, orders } = receiptQuery.data;
	return (
		<CartProvider sessionId={session.id}>
			<QueryList
				query={ordersQuery}
				renderItem={({ item }) => (
					<ReceiptOrderCard order={item} isTableOpen={isTableOpen} />
				)}
				ListHeaderComponent={
					<ReceiptSummaryCard session={session} orders={orders} />
				}
				emptyState={
					<EmptyState
						illustration="whisky"
						title={t("receipt.emptyTitle")}
						message={t("receipt.emptyMessage")}
					/>
				}
			/>
			<WriteReviewFooter session={session} />
		</CartProvider>
	);
};

const ReceiptScreen = ({ route }) => {
	const { t } = useTranslation();
	return (
		<Screen header={<ScreenHeader title={t("receipt.title")} />}>
			<Receipt reservationId={route.params.reservationId} />
		</Screen>
	);
};

export default ReceiptScreen;
