import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { renderScreenLayout } from "../components/common/ErrorBoundary";
import Icon from "../components/common/Icon";
import HomeScreen from "../screens/guest/HomeScreen";
import MyPageScreen from "../screens/guest/MyPageScreen";
import ReservationsScreen from "../screens/guest/ReservationsScreen";
import WishlistScreen from "../screens/guest/WishlistScreen";
import { useTabOptions } from "./useTabOptions";

const Tab = createBottomTabNavigator();

const TABS = [
	{
		name: "Home",
		component: HomeScreen,
		icon: "home",
		labelKey: "guestTabs.home",
	},
	{
		name: "Wishlist",
		component: WishlistScreen,
		icon: "heart",
		labelKey: "guestTabs.wishlist",
	},
	{
		name: "Reservations",
		component: ReservationsScreen,
		icon: "calendar",
		labelKey: "guestTabs.reservations",
	},
	{
		name: "MyPage",
		component: MyPageScreen,
		icon: "person",
		labelKey: "guestTabs.myPage",
	},
];

const GuestTabNavigator = () => {
	const { t } = useTranslation();
	const screenOptions = useTabOptions();

	return (
		<Tab.Navigator
			screenOptions={screenOptions}
			screenLayout={renderScreenLayout}
		>
			{TABS.map(({ name, component, icon, labelKey }) => (
				<Tab.Screen
					key={name}
					name={name}
					component={component}
					options={{
						title: t(labelKey),
						tabBarAccessibilityLabel: t(labelKey),
						tabBarIcon: ({ focused }) => (
							<Icon
								name={focused ? icon : `${icon}-outline`}
								size={24}
								color={focused ? "primary" : "onSurfaceVariant"}
							/>
						),
					}}
				/>
			))}
		</Tab.Navigator>
	);
};

export default GuestTabNavigator;
