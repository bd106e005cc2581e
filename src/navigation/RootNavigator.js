import { Role } from "@hanjari/functions/domain/enums";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useMemo } from "react";
import { renderScreenLayout } from "../components/common/ErrorBoundary";
import { AccountState, useAccount } from "../context/AccountContext";
import { BarFilterProvider } from "../context/guest/BarFilterContext";
import { useIsClockLoading } from "../queries/clock";
import { useLanguageSync } from "../queries/language";
import AccountLoadingScreen from "../screens/auth/AccountLoadingScreen";
import AgeGateScreen from "../screens/auth/AgeGateScreen";
import SignInScreen from "../screens/auth/SignInScreen";
import { useColors, useIsDarkTheme } from "../utils/styles/theme";
import GuestTabNavigator from "./GuestTabNavigator";
import { navigationRef } from "./navigationRef";
import { DISCOVERY_ROUTES } from "./routes/discoveryRoutes";
import { MY_PAGE_ROUTES } from "./routes/myPageRoutes";
import { OWNER_ROUTES } from "./routes/ownerRoutes";
import { RESERVATION_ROUTES } from "./routes/reservationRoutes";
import { TABLE_ROUTES } from "./routes/tableRoutes";
import { usePushNavigation } from "./usePushNavigation";

const RootStack = createNativeStackNavigator();

// Back is an edge swipe only: a full-screen one would fight the swipe sliders.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const GUEST_ROUTES = {
	GuestTabs: GuestTabNavigator,
	...DISCOVERY_ROUTES,
	...RESERVATION_ROUTES,
	...TABLE_ROUTES,
	...MY_PAGE_ROUTES,
};

const ROUTES_BY_ACCOUNT_STATE = {
	[AccountState.SIGNED_OUT]: { SignIn: SignInScreen },
	[AccountState.LOADING]: { AccountLoading: AccountLoadingScreen },
	[AccountState.UNREGISTERED]: { AgeGate: AgeGateScreen },
};

/** The first of `routes` is the initial one. */
const RouteStack = ({ routes }) => (
	<RootStack.Navigator
		screenOptions={SCREEN_OPTIONS}
		screenLayout={renderScreenLayout}
	>
		{Object.entries(routes).map(([name, component]) => (
			<RootStack.Screen key={name} name={name} component={component} />
		))}
	</RootStack.Navigator>
);

// An owner starts in owner mode and is a guest too.
const MemberStack = ({ role }) => {
	usePushNavigation();
	return (
		<BarFilterProvider>
			<RouteStack
				routes={
					role === Role.OWNER
						? { ...OWNER_ROUTES, ...GUEST_ROUTES }
						: GUEST_ROUTES
				}
			/>
		</BarFilterProvider>
	);
};

const useNavigationTheme = () => {
	const colors = useColors();
	const dark = useIsDarkTheme();
	return useMemo(
		() => ({
			...DefaultTheme,
			dark,
			colors: {
				...colors,
				card: colors.surface,
				text: colors.onSurface,
				notification: colors.error,
			},
		}),
		[colors, dark],
	);
};

const RootNavigator = () => {
	const { state: accountState, user } = useAccount();
	const theme = useNavigationTheme();
	useLanguageSync(user);
	// A wrong device clock would show wrong slots and deadlines until the server answers.
	const isClockLoading = useIsClockLoading();
	if (accountState === AccountState.STARTING) return null;

	const state =
		accountState === AccountState.ACTIVE && isClockLoading
			? AccountState.LOADING
			: accountState;

	return (
		<NavigationContainer
			key={user?.id}
			ref={navigationRef}
			theme={theme}
			onReady={hideSplashScreen}
		>
			<StatusBar style="auto" />
			{state === AccountState.ACTIVE ? (
				<MemberStack role={user.role} />
			) : (
				<RouteStack routes={ROUTES_BY_ACCOUNT_STATE[state]} />
			)}
		</NavigationContainer>
	);
};

export default RootNavigator;
