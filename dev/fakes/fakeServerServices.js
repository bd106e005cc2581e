import { createFakeClock } from "./fakeClock.js";
import { createFakePaymentGateway } from "./fakePaymentGateway.js";
import {
	createFakeAppleClient,
	createFakeKakaoClient,
} from "./fakeProviderClients.js";
import { createFakePushSender } from "./fakePushSender.js";

/** Returns a stand-in for each service that the functions reach outside Firebase. */
export const createFakeServerServices = () => ({
	clock: createFakeClock(),
	paymentGateway: createFakePaymentGateway(),
	pushSender: createFakePushSender(),
	kakaoClient: createFakeKakaoClient(),
	appleClient: createFakeAppleClient(),
	getIdentityHashKey: () => "dev-identity-hash-key",
});
