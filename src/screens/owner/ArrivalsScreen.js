import { groupArrivals } from "@hanjari/functions/domain/ownerQueues";
import { useNavigationState } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/common/EmptyState";
import QueryList from "../../components/common/QueryList";
import Screen from "../../components/common/Screen";
import TabStrip from "../../components/common/TabStrip";
import ArrivalCard from "../../components/owner/arrivals/ArrivalCard";
import OpenTableSheet from "../../components/owner/arrivals/OpenTableSheet";
import TableCard from "../../components/owner/arrivals/TableCard";
import CancelByBarSheet from "../../components/owner/CancelByBarSheet";
import GuestCard from "../../components/owner/GuestCard";
import OwnerHeader from "../../components/owner/OwnerHeader";
import QueueSkeleton from "../../components/owner/QueueSkeleton";
import { useSelectedRecord } from "../../components/owner/useSelectedRecord";
import { useBusinessDate } from "../../context/owner/OwnBarContext";
import { useBarReservations } from "../../queries/barReservations";

const ILLUSTRATION_BY_GROUP = {
	today: "moon",
	seated: "chair",
	upcoming: "calendar",
};

const ArrivalsScreen = ({ navigation, route }) => {
	const { t } = useTranslation();
	const [groupName, setGroupName] = useState("today");
	const reservationsQuery = useBarReservations();
	const groups = groupArrivals(reservationsQuery.data ?? [], useBusinessDate());
	const seating = useSelectedRecord(groups.today);
	const cancellation = useSelectedRecord([...groups.today, ...groups.upcoming]);

	// The tab's badge and its pushes are about today's guests, so it reopens on them.
	const isActiveTab = useNavigationState(
		({ routes, index }) => routes[index].key === route.key,
	);
	useEffect(() => {
		if (!isActiveTab) setGroupName("today");
	}, [isActiveTab]);

	const groupOptions = Object.entries(groups).map(([name, { length }]) => {
		const label = t(`owner.arrivals.groups.${name}`);
		return { value: name, label: length > 0 ? `${label} ${length}` : label };
	});

	const rendererByGroup = {
		today: ({ item }) => (
			<ArrivalCard
				reservation={item}
				onOpenTable={seating.selectRecord}
				onCancel={cancellation.selectRecord}
			/>
		),
		seated: ({ item }) => (
			<TableCard
				reservation={item}
				onPress={() =>
					navigation.navigate("OwnerTable", { reservationId: item.id })
				}
			/>
		),
		upcoming: ({ item }) => (
			<GuestCard reservation={item} onCancel={cancellation.selectRecord} />
		),
	};

	return (
		<Screen header={<OwnerHeader title={t("owner.arrivals.title")} />}>
			<TabStrip
				options={groupOptions}
				value={groupName}
				onChange={setGroupName}
			/>
			<QueryList
				key={groupName}
				query={reservationsQuery}
				data={groups[groupName]}
				skeleton={<QueueSkeleton />}
				emptyState={
					<EmptyState
						illustration={ILLUSTRATION_BY_GROUP[groupName]}
						title={t(`owner.arrivals.emptyTitles.${groupName}`)}
						message={t(`owner.arrivals.emptyMessages.${groupName}`)}
					/>
				}
				renderItem={rendererByGroup[groupName]}
			/>
			{seating.record && (
				<OpenTableSheet
					reservation={seating.record}
					labelsInUse={groups.seated.map(({ seatLabel }) => seatLabel)}
					onClose={seating.clearSelection}
				/>
			)}
			{cancellation.record && (
				<CancelByBarSheet
					reservation={cancellation.record}
					onClose={cancellation.clearSelection}
				/>
			)}
		</Screen>
	);
};

export default ArrivalsScreen;
