import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import { network } from "../network";

jest.mock("expo-network");

const subscription = { remove: jest.fn() };

beforeEach(() => jest.mocked(addNetworkStateListener).mockReturnValue(subscription));

test("a LAN without internet counts as connected", async () => {
  jest
    .mocked(getNetworkStateAsync)
    .mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await network.isConnected()).toBe(true);
});

test("a listener is told when the connection drops", () => {
  const listener = jest.fn();
  network.subscribe(listener);

  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});

test("unsubscribing removes the native listener", () => {
  const unsubscribe = network.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
