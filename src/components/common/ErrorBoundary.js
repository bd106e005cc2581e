import { NavigationContext } from "@react-navigation/native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { Component, useContext } from "react";
import ErrorState from "./ErrorState";
import Screen from "./Screen";
import ScreenHeader from "./ScreenHeader";

const ErrorScreen = ({ error, onRetry }) => {
	// Undefined for the boundary around the navigator.
	const navigation = useContext(NavigationContext);
	return (
		<Screen header={navigation?.canGoBack() && <ScreenHeader />}>
			<ErrorState error={error} onRetry={onRetry} />
		</Screen>
	);
};

/** Offers Retry and Back after a render error, which would otherwise terminate the app. */
class ErrorBoundary extends Component {
	state = { error: null };

	static getDerivedStateFromError(error) {
		return { error };
	}

	// After an error at launch, no navigator becomes ready to hide it.
	componentDidCatch() {
		hideSplashScreen();
	}

	render() {
		const { error } = this.state;
		if (!error) return this.props.children;
		return (
			<ErrorScreen
				error={error}
				onRetry={() => this.setState({ error: null })}
			/>
		);
	}
}

/** A navigator's `screenLayout`, which confines a render error to its screen. */
export const renderScreenLayout = ({ children }) => (
	<ErrorBoundary>{children}</ErrorBoundary>
);

export default ErrorBoundary;
