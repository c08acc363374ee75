import NetInfo from "@react-native-community/netinfo";
import { createLifecycle } from "../../src/device/lifecycle";

const WIFI_STATE = { type: "wifi", isConnected: true, isInternetReachable: true, details: { strength: 80 } };

test.each([
  { change: { details: { strength: 60 } }, expectedCallCount: 0 },
  { change: { type: "cellular" }, expectedCallCount: 1 },
  { change: { isInternetReachable: false }, expectedCallCount: 1 },
])("the network change $change resumes $expectedCallCount times", ({ change, expectedCallCount }) => {
  const listener = jest.fn();
  createLifecycle("https://family.example.com", false).onResume(listener);
  const [emitNetworkState] = NetInfo.addEventListener.mock.lastCall;
  emitNetworkState(WIFI_STATE);
  emitNetworkState({ ...WIFI_STATE, ...change });
  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
