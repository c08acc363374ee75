import { Dimensions } from "react-native";

// React Native's test window is 750 points wide, which would select the tablet layout.
const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });
