export { View as MapView } from "react-native";
