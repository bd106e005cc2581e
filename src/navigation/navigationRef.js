import { createNavigationContainerRef } from "@react-navigation/native";

/** Navigates from outside a screen, as a tap on a push does. */
export const navigationRef = createNavigationContainerRef();
