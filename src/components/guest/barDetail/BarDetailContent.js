import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, FlatList, StyleSheet, View } from "react-native";
import { usePublicReviews } from "../../../queries/publicReviews";
import { formatNumber } from "../../../utils/formatters";
import { SPACING, useColors, useStyles } from "../../../utils/styles/theme";
import Button from "../../common/Button";
import Footer from "../../common/Footer";
import TabStrip from "../../common/TabStrip";
import BarDetailHeader from "./BarDetailHeader";
import BarInfoTab from "./BarInfoTab";
import BarMenuTab from "./BarMenuTab";
import BarOverview from "./BarOverview";
import BarPhotoPager from "./BarPhotoPager";
import BarReserveTab from "./BarReserveTab";
import BarReviewRow from "./BarReviewRow";
import BarReviewsHeader from "./BarReviewsHeader";
import RequestFooter from "./RequestFooter";
import { useBarDetailScroll } from "./useBarDetailScroll";
import { useReservationDraft } from "./useReservationDraft";

const Tab = {
	RESERVE: "reserve",
	MENU: "menu",
	REVIEWS: "reviews",
	INFO: "info",
};

const listTabOptions = (t, { reviewCount }) =>
	Object.values(Tab).map((value) => {
		const label = t(`barDetail.tabs.${value}`);
		const hasCount = value === Tab.REVIEWS && reviewCount > 0;
		return {
			value,
			label: hasCount ? `${label} ${formatNumber(reviewCount)}` : label,
		};
	});

const renderReview = ({ item }) => <BarReviewRow review={item} />;

/** One list: the reviews are its rows, and everything above them is its header. */
const BarDetailContent = ({ bar, startAtMs, partySize }) => {
	const { t } = useTranslation();
	const colors = useColors();
	const styles = useStyles(createStyles);
	const [tab, setTab] = useState(Tab.RESERVE);
	const draft = useReservationDraft(bar, { startAtMs, partySize });
	const isReviewsTab = tab === Tab.REVIEWS;
	const reviewsQuery = usePublicReviews(bar.id, { enabled: isReviewsTab });
	const { isPhotoHidden, scrollToTabs, onIntroductionLayout, listProps } =
		useBarDetailScroll();

	const openTab = (nextTab) => {
		setTab(nextTab);
		scrollToTabs();
	};

	const listHeader = (
		<>
			<View onLayout={onIntroductionLayout} style={styles.introduction}>
				<BarPhotoPager photoIds={bar.photos} />
				<BarOverview bar={bar} />
			</View>
			<TabStrip
				options={listTabOptions(t, bar)}
				value={tab}
				onChange={openTab}
			/>
			{tab === Tab.RESERVE && <BarReserveTab bar={bar} draft={draft} />}
			{tab === Tab.MENU && <BarMenuTab barId={bar.id} />}
			{isReviewsTab && (
				<BarReviewsHeader bar={bar} reviewsQuery={reviewsQuery} />
			)}
			{tab === Tab.INFO && <BarInfoTab bar={bar} />}
		</>
	);

	return (
		<>
			<BarDetailHeader bar={bar} isPhotoHidden={isPhotoHidden} />
			<FlatList
				testID="bar-detail-list"
				data={isReviewsTab ? reviewsQuery.data : null}
				renderItem={renderReview}
				ListHeaderComponent={listHeader}
				ListFooterComponent={
					isReviewsTab && reviewsQuery.isFetchingNextPage ? (
						<ActivityIndicator color={colors.primary} style={styles.spinner} />
					) : null
				}
				onEndReached={isReviewsTab ? reviewsQuery.fetchNextPage : null}
				{...listProps}
			/>
			{tab === Tab.RESERVE ? (
				<RequestFooter bar={bar} draft={draft} />
			) : (
				<Footer>
					<Button
						label={t("barDetail.reserveSeat")}
						onPress={() => openTab(Tab.RESERVE)}
					/>
				</Footer>
			)}
		</>
	);
};

const createStyles = (colors) =>
	StyleSheet.create({
		introduction: {
			borderBottomWidth: SPACING.sm,
			borderColor: colors.background,
		},
		spinner: { marginTop: SPACING.lg },
	});

export default BarDetailContent;
