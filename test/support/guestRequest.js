import { screen } from "@testing-library/react-native";
import { swipeSlider } from "./interactions";
import { getFridayTime } from "./time";

/** Sends the request chosen on Bar detail at 17:00, however long the launch took. */
export const sendReservationRequest = async (app) => {
	await app.setNow(getFridayTime("17:00"));
	await swipeSlider();
	await screen.findByText("The bar answers by 17:30");
};
