import { mapValues } from "es-toolkit";
import OwnBarGate from "../../components/owner/OwnBarGate";
import BarReviewsScreen from "../../screens/owner/BarReviewsScreen";
import ClosedDatesScreen from "../../screens/owner/ClosedDatesScreen";
import MenuAvailabilityScreen from "../../screens/owner/MenuAvailabilityScreen";
import ReviewReplyScreen from "../../screens/owner/ReviewReplyScreen";
import SalesDayScreen from "../../screens/owner/SalesDayScreen";
import SalesScreen from "../../screens/owner/SalesScreen";
import TableDetailScreen from "../../screens/owner/TableDetailScreen";
import WalkInsScreen from "../../screens/owner/WalkInsScreen";
import OwnerTabNavigator from "../OwnerTabNavigator";

const SCREENS = {
	OwnerTabs: OwnerTabNavigator,
	OwnerTable: TableDetailScreen,
	OwnerWalkIns: WalkInsScreen,
	OwnerMenu: MenuAvailabilityScreen,
	OwnerSales: SalesScreen,
	OwnerSalesDay: SalesDayScreen,
	OwnerReviews: BarReviewsScreen,
	OwnerReviewReply: ReviewReplyScreen,
	OwnerClosedDates: ClosedDatesScreen,
};

const withOwnBar = (OwnerScreen) => (screenProps) => (
	<OwnBarGate>
		<OwnerScreen {...screenProps} />
	</OwnBarGate>
);

export const OWNER_ROUTES = mapValues(SCREENS, withOwnBar);
