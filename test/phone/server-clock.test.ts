import { noteServerTime, serverNow } from "@fingerpost/mobile/src/lib/server-clock";
import AsyncStorage from "@react-native-async-storage/async-storage";

const DEVICE_TIME = new Date("2027-03-01T15:00:00Z");
const SERVER_TIME = new Date("2027-03-01T12:00:00Z");

beforeEach(() => void jest.useFakeTimers({ now: DEVICE_TIME }));

test("a wrong clock is corrected by the server's, but not nudged by each slow answer", () => {
  noteServerTime(SERVER_TIME.getTime());
  noteServerTime(SERVER_TIME.getTime() - 400);
  expect(serverNow()).toEqual(SERVER_TIME);
});

test("the correction holds after a restart, before the server has answered", async () => {
  noteServerTime(DEVICE_TIME.getTime());
  noteServerTime(SERVER_TIME.getTime());

  jest.resetModules();
  jest.doMock("@react-native-async-storage/async-storage", () => AsyncStorage);
  const restarted = require("@fingerpost/mobile/src/lib/server-clock");
  expect(restarted.serverNow()).toEqual(DEVICE_TIME);
  await restarted.restoreServerClock();
  expect(restarted.serverNow()).toEqual(SERVER_TIME);
});
