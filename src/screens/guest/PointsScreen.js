import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ListSkeleton from "../../components/common/ListSkeleton";
import QueryList from "../../components/common/QueryList";
import Screen from "../../components/common/Screen";
import ScreenHeader from "../../components/common/ScreenHeader";
import FindBarEmptyState from "../../components/guest/FindBarEmptyState";
import PointEntryCard from "../../components/guest/myPage/PointEntryCard";
import PointsBalanceCard from "../../components/guest/myPage/PointsBalanceCard";
import { usePointEntries } from "../../queries/pointEntries";
import { SPACING } from "../../utils/styles/theme";

const PointsScreen = () => {
	const { t } = useTranslation();
	const entriesQuery = usePointEntries();

	return (
		<Screen header={<ScreenHeader title={t("points.title")} />}>
			<QueryList
				testID="point-entries"
				query={entriesQuery}
				renderItem={({ item }) => <PointEntryCard entry={item} />}
				skeleton={
					<>
						<View style={styles.balance}>
							<PointsBalanceCard />
						</View>
						<ListSkeleton />
					</>
				}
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

const styles = StyleSheet.create({
	balance: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
});

export default PointsScreen;
