import { Provider } from "@hanjari/functions/domain/enums";
import { requireSettings } from "@hanjari/functions/domain/settings";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import App from "./App";
import { connectFirebase } from "./src/config/firebase";
import { readAppSettings } from "./src/config/settings";
import { createAppleSignIn } from "./src/services/appleSignIn";
import { createGoogleSignIn } from "./src/services/googleSignIn";
import { createKakaoSignIn } from "./src/services/kakaoSignIn";
import { createLocation } from "./src/services/location";
import { MapView } from "./src/services/mapView";
import { createNetwork } from "./src/services/network";
import { createOrderSound } from "./src/services/orderSound";
import { createPushService } from "./src/services/pushService";

const settings = requireSettings(readAppSettings());

// RootNavigator hides the splash screen once the first screen is ready.
preventAutoHideAsync();

const firebase = connectFirebase({
	projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
	apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
});

const services = {
	...firebase,
	signInProviders: {
		[Provider.KAKAO]: createKakaoSignIn({
			nativeAppKey: settings.EXPO_PUBLIC_KAKAO_NATIVE_APP_KEY,
		}),
		[Provider.GOOGLE]: createGoogleSignIn({
			webClientId: settings.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
			iosClientId: settings.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
		}),
		[Provider.APPLE]: createAppleSignIn({
			servicesId: settings.EXPO_PUBLIC_APPLE_SERVICES_ID,
			functionsUrl: firebase.functionsUrl,
		}),
	},
	location: createLocation(),
	network: createNetwork(),
	pushService: createPushService(),
	orderSound: createOrderSound(),
	MapView,
};

const ProductionApp = () => <App services={services} />;

registerRootComponent(ProductionApp);
