import { getAverageRating } from "@hanjari/functions/domain/reviews";
import { summarizeSales } from "@hanjari/functions/domain/sales";
import { sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import {
	useBusinessDate,
	useOwnBar,
} from "../../../context/owner/OwnBarContext";
import { useMenuItems } from "../../../queries/bars";
import { useDailySales } from "../../../queries/dailySales";
import { useSeatBlocks } from "../../../queries/seatBlocks";
import { formatDate, formatKrw } from "../../../utils/formatters";

/** A tile's summary is its live figure when it has one, and otherwise what the tile is for. */
export const useHubTiles = () => {
	const { t } = useTranslation();
	const bar = useOwnBar();
	const businessDate = useBusinessDate();
	const { data: menuItems = [] } = useMenuItems(bar.id);
	const { data: seatBlocks = [] } = useSeatBlocks();
	const { data: dailySales = [] } = useDailySales(businessDate);

	const blockedCount = Math.min(
		bar.seats,
		sumBy(seatBlocks, ({ seatCount }) => seatCount),
	);
	const soldOutCount = menuItems.filter(({ available }) => !available).length;
	const { salesKrw } = summarizeSales(dailySales);
	const averageRating = getAverageRating(bar);
	const nextClosedDate = bar.closedDates
		.filter((date) => date >= businessDate)
		.sort()[0];

	return [
		{
			routeName: "OwnerWalkIns",
			illustration: "chair",
			title: t("owner.walkIns.title"),
			summary:
				blockedCount > 0
					? t("owner.walkIns.blocked", { count: blockedCount })
					: t("owner.hub.walkIns"),
		},
		{
			routeName: "OwnerMenu",
			illustration: "skewer",
			title: t("owner.menu.title"),
			summary:
				soldOutCount > 0
					? t("owner.hub.soldOut", { soldOutCount })
					: t("owner.hub.menu"),
		},
		{
			routeName: "OwnerSales",
			illustration: "chart",
			title: t("owner.sales.title"),
			summary:
				salesKrw > 0
					? t("owner.hub.salesToday", { amount: formatKrw(salesKrw) })
					: t("owner.hub.sales"),
		},
		{
			routeName: "OwnerReviews",
			illustration: "star",
			title: t("owner.reviews.title"),
			summary: averageRating
				? `${averageRating.toFixed(1)} · ${t("owner.reviews.count", { count: bar.reviewCount })}`
				: t("owner.hub.reviews"),
		},
		{
			routeName: "OwnerClosedDates",
			illustration: "calendar",
			title: t("owner.closedDates.title"),
			summary: nextClosedDate
				? t("owner.hub.nextClosedDate", { date: formatDate(nextClosedDate) })
				: t("owner.hub.closedDates"),
		},
		{
			routeName: "Notifications",
			illustration: "bell",
			title: t("owner.hub.notificationsTitle"),
			summary: t("owner.hub.notifications"),
		},
	];
};
