import { useTranslation } from "react-i18next";
import QueryList from "../../components/common/QueryList";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import FindBarEmptyState from "../../components/guest/FindBarEmptyState";
import PointEntryCard from "../../components/guest/myPage/PointEntryCard";
import PointsBalanceCard from "../../components/guest/myPage/PointsBalanceCard";
import { usePointEntries } from "../../queries/pointEntries";

const PointsScreen = () => {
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
					<FindBarEmptyState
						illustration="receipt"
						title={t("points.emptyTitle")}
						message={t("points.emptyMessage")}
					/>
				}
			/>
		</Screen>
	);
};

export default PointsScreen;
