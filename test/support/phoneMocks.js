import { Agent } from "node:http";
import { setUpTests } from "react-native-reanimated";
import XMLHttpRequest from "xhr2";

// Firestore's React Native build talks to the emulator through XMLHttpRequest.
// It sends an empty body with each GET, which xhr2 would warn about.
globalThis.XMLHttpRequest = class extends XMLHttpRequest {
	send(body) {
		super.send(body || undefined);
	}
};
// The emulator resets a reused connection.
XMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

jest.mock("react-native-worklets", () =>
	jest.requireActual("react-native-worklets/src/mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
	jest.requireActual(
		"@react-native-async-storage/async-storage/jest/async-storage-mock",
	),
);
jest.mock(
	"react-native-safe-area-context",
	() => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () =>
	jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("expo-crypto", () => ({
	...jest.requireActual("expo-crypto"),
	randomUUID: jest.requireActual("node:crypto").randomUUID,
}));

setUpTests();
