import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import {
	browserSessionPersistence,
	getReactNativePersistence,
} from "firebase/auth";
import { Platform } from "react-native";
import { createOrderSound } from "../../src/services/orderSound";
import { DEFAULT_PORTS, getPorts } from "../addresses";
import { connectClientSdk } from "../clientSdk";
import { createFakeLocation, createFakeNetwork } from "../fakes/fakeDevice";
import { createFakePushService } from "../fakes/fakePushService";
import { createFakeSignInProviders } from "../fakes/fakeSignInProviders";
import { accountChooser } from "./accountChooser";
import { MapView } from "./mapView";

const isBrowser = Platform.OS === "web";

// The emulators run on the machine that serves the bundle, at the same port offset.
const [host, appPort] = (
	isBrowser ? window.location.host : Constants.expoConfig.hostUri
).split(":");

const firebase = connectClientSdk({
	host,
	ports: getPorts(Number(appPort) - DEFAULT_PORTS.app),
	// A session per tab lets one browser hold the guest and the owner.
	persistence: isBrowser
		? browserSessionPersistence
		: getReactNativePersistence(AsyncStorage),
});

export const services = {
	...firebase,
	signInProviders: createFakeSignInProviders(accountChooser.chooseAccount),
	location: createFakeLocation(),
	network: createFakeNetwork(),
	pushService: createFakePushService({
		functions: firebase.functions,
		token: randomUUID(),
	}),
	orderSound: createOrderSound(),
	MapView,
};
