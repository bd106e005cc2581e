import { useTranslation } from "react-i18next";
import EmptyState from "../../components/common/EmptyState";
import QueryList from "../../components/common/QueryList";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import PointEntryCard from "../../components/guest/myPage/PointEntryCard";
import PointsBalanceCard from "../../components/guest/myPage/PointsBalanceCard";
import { usePointEntries } from "../../queries/pointEntries";

const PointsScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const entriesQuery = usePointEntries();

	return (
		<Screen header={<ScreenHeader title={t("points.title")} />}>
			<QueryList
				testID="point-entries"
				query={entriesQuery}
				renderItem={({ item }) => <PointEntryCard entry={item} />}
				ListHeaderComponent={<PointsBalanceCard />}
				emptyState={
					<EmptyState
						illustration="receipt"
						title={t("points.emptyTitle")}
						message={t("points.emptyMessage")}
						actionLabel={t("points.findBar")}
						onAction={() => navigation.popTo("GuestTabs", { screen: "Home" })}
					/>
				}
			/>
		</Screen>
	);
};

export default PointsScreen;
