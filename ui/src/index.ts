export * from "./components/Avatar";
export * from "./components/Card";
export * from "./components/Icon";
export * from "./components/Logo";
export * from "./components/Pill";
export * from "./components/Text";
export * from "./theme/theme";
export * from "./theme/tokens";
