import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { sumBy } from "es-toolkit";
import { useKeepAwake } from "expo-keep-awake";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { renderScreenLayout } from "../components/common/ErrorBoundary";
import OwnerTabIcon, { TAB_ICON_SIZE } from "../components/owner/OwnerTabIcon";
import { useNewTaskAlerts } from "../components/owner/useNewTaskAlerts";
import { usePendingTasks } from "../components/owner/usePendingTasks";
import ArrivalsScreen from "../screens/owner/ArrivalsScreen";
import HubScreen from "../screens/owner/HubScreen";
import OrdersScreen from "../screens/owner/OrdersScreen";
import RequestsScreen from "../screens/owner/RequestsScreen";
import { FONTS } from "../utils/styles/theme";
import { useTabOptions } from "./useTabOptions";

const Tab = createBottomTabNavigator();

// `taskNames` are the lists of usePendingTasks that the tab's badge counts.
const TABS = [
	{
		name: "OwnerRequests",
		component: RequestsScreen,
		icon: "mail",
		labelKey: "owner.tabs.requests",
		taskNames: ["requests"],
	},
	{
		name: "OwnerArrivals",
		component: ArrivalsScreen,
		icon: "people",
		labelKey: "owner.tabs.arrivals",
		taskNames: ["checkIns"],
	},
	{
		name: "OwnerOrders",
		component: OrdersScreen,
		icon: "restaurant",
		labelKey: "owner.tabs.orders",
		taskNames: ["serviceCalls", "orders"],
	},
	{
		name: "OwnerHub",
		component: HubScreen,
		icon: "grid",
		labelKey: "owner.tabs.hub",
		taskNames: [],
	},
];

const OwnerTabNavigator = () => {
	const { t } = useTranslation();
	const screenOptions = useTabOptions();
	const tasks = usePendingTasks();
	useNewTaskAlerts(tasks);
	// Releasing the wake lock rejects once Android has destroyed the activity.
	useKeepAwake("ownerMode", { suppressDeactivateWarnings: true });

	const getTabOptions = ({ icon, labelKey, taskNames }) => {
		const title = t(labelKey);
		const taskCount = sumBy(taskNames, (name) => tasks[name]?.length ?? 0);
		return {
			title,
			tabBarAccessibilityLabel:
				taskCount > 0 ? t("owner.tabs.withTasks", { title, taskCount }) : title,
			tabBarBadge: taskCount > 0 ? taskCount : undefined,
			tabBarBadgeStyle: styles.badge,
			tabBarIconStyle: TAB_ICON_SIZE,
			tabBarIcon: ({ focused }) => (
				<OwnerTabIcon name={icon} isActive={focused} />
			),
		};
	};

	return (
		<Tab.Navigator
			screenOptions={screenOptions}
			screenLayout={renderScreenLayout}
		>
			{TABS.map((tab) => (
				<Tab.Screen
					key={tab.name}
					name={tab.name}
					component={tab.component}
					options={getTabOptions(tab)}
				/>
			))}
		</Tab.Navigator>
	);
};

const styles = StyleSheet.create({
	badge: { end: -7, fontFamily: FONTS.semiBold, fontSize: 11 },
});

export default OwnerTabNavigator;
