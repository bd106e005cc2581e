import { isSuspended } from "@hanjari/functions/domain/suspension";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/common/EmptyState";
import ListSkeleton from "../../components/common/ListSkeleton";
import QueryList from "../../components/common/QueryList";
import Screen from "../../components/common/Screen";
import TabHeader from "../../components/common/TabHeader";
import TabStrip from "../../components/common/TabStrip";
import ReservationCard from "../../components/guest/reservations/ReservationCard";
import SuspensionNotice from "../../components/guest/SuspensionNotice";
import { useAccount } from "../../context/AccountContext";
import { useNow } from "../../queries/clock";
import {
	useActiveReservations,
	usePastReservations,
} from "../../queries/reservations";

const ReservationsScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const [tab, setTab] = useState("upcoming");
	const hasSuspension = isSuspended(useAccount().user, useNow());
	// Both lists load at once, so that both are saved for offline use.
	const queryByTab = {
		upcoming: useActiveReservations(),
		past: usePastReservations(),
	};

	return (
		<Screen header={<TabHeader title={t("guestTabs.reservations")} />}>
			<TabStrip
				options={Object.keys(queryByTab).map((value) => ({
					value,
					label: t(`reservations.tabs.${value}`),
				}))}
				value={tab}
				onChange={setTab}
			/>
			<QueryList
				key={tab}
				testID="reservation-list"
				query={queryByTab[tab]}
				skeleton={<ListSkeleton thumbnailSize={72} />}
				ListHeaderComponent={hasSuspension ? SuspensionNotice : null}
				renderItem={({ item }) => <ReservationCard reservation={item} />}
				emptyState={
					<EmptyState
						illustration="calendar"
						title={t(`reservations.empty.${tab}.title`)}
						message={t(`reservations.empty.${tab}.message`)}
						actionLabel={t("reservations.findBar")}
						onAction={() => navigation.navigate("Home")}
					/>
				}
			/>
		</Screen>
	);
};

export default ReservationsScreen;
