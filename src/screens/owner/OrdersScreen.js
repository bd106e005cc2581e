import {
	isHelpCall,
	isRefundable,
} from "@hanjari/functions/domain/ownerQueues";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/common/EmptyState";
import QueryList from "../../components/common/QueryList";
import Screen from "../../components/common/Screen";
import Stack from "../../components/common/Stack";
import OrderTicket from "../../components/owner/orders/OrderTicket";
import RefundSheet from "../../components/owner/orders/RefundSheet";
import ServiceCallCard from "../../components/owner/orders/ServiceCallCard";
import ShiftSummary from "../../components/owner/orders/ShiftSummary";
import OwnerHeader from "../../components/owner/OwnerHeader";
import QueueSkeleton from "../../components/owner/QueueSkeleton";
import { useSelectedRecord } from "../../components/owner/useSelectedRecord";
import { useUnservedOrders } from "../../queries/barOrders";
import { useBarServiceCalls } from "../../queries/barServiceCalls";

const OrdersScreen = () => {
	const { t } = useTranslation();
	const callsQuery = useBarServiceCalls();
	const ordersQuery = useUnservedOrders();
	const refund = useSelectedRecord(ordersQuery.data?.filter(isRefundable));
	const serviceCalls = callsQuery.data ?? [];

	// A call for help makes no sound, so it must not arrive above a scrolled list.
	const listRef = useRef(null);
	const latestHelpCallId = serviceCalls.filter(isHelpCall).at(-1)?.id;
	useEffect(() => {
		if (latestHelpCallId) listRef.current?.scrollToOffset({ offset: 0 });
	}, [latestHelpCallId]);

	const listHeader = (
		<Stack gap="md">
			<ShiftSummary />
			{serviceCalls.map((serviceCall) => (
				<ServiceCallCard key={serviceCall.id} serviceCall={serviceCall} />
			))}
		</Stack>
	);
	const emptyState = (
		<EmptyState
			illustration="serviceBell"
			title={t("owner.orders.emptyTitle")}
			message={t("owner.orders.emptyMessage")}
		/>
	);

	return (
		<Screen header={<OwnerHeader title={t("owner.orders.title")} />}>
			<QueryList
				ref={listRef}
				query={callsQuery.data ? ordersQuery : callsQuery}
				skeleton={<QueueSkeleton />}
				ListHeaderComponent={listHeader}
				emptyState={serviceCalls.length === 0 ? emptyState : null}
				renderItem={({ item }) => (
					<OrderTicket order={item} onRefund={refund.selectRecord} />
				)}
			/>
			{refund.record && (
				<RefundSheet order={refund.record} onClose={refund.clearSelection} />
			)}
		</Screen>
	);
};

export default OrdersScreen;
