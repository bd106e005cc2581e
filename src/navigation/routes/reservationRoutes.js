import BarDetailScreen from "../../screens/guest/BarDetailScreen";
import NotificationsScreen from "../../screens/guest/NotificationsScreen";
import ReservationDetailScreen from "../../screens/guest/ReservationDetailScreen";
import SeatAlertsScreen from "../../screens/guest/SeatAlertsScreen";

export const RESERVATION_ROUTES = {
	BarDetail: BarDetailScreen,
	ReservationDetail: ReservationDetailScreen,
	Notifications: NotificationsScreen,
	SeatAlerts: SeatAlertsScreen,
};
