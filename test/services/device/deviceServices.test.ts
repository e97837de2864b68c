import { impactAsync } from "expo-haptics";
import { openDatabaseAsync } from "expo-sqlite";
import { createMMKV } from "react-native-mmkv";

import { deviceServices } from "@/services/device/deviceServices";

jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-application", () => ({ nativeApplicationVersion: "1.2.3" }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(),
}));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("react-native-mmkv", () => ({
  createMMKV: jest.fn(() => {
    const values = new Map<string, string>();
    return { getString: values.get.bind(values), set: values.set.bind(values) };
  }),
}));

// Changing either name would hide the data of every existing install.
test("opens the database file hoursprout.db", async () => {
  await deviceServices.openDatabaseConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith("hoursprout.db", expect.anything());
});

test("opens the MMKV instance settings with checksum recovery", () => {
  deviceServices.openKeyValueStorage();

  expect(createMMKV).toHaveBeenCalledWith({ id: "settings", recoveryStrategy: "recover-on-error" });
});

test("reads a stored string", () => {
  const storage = deviceServices.openKeyValueStorage();

  storage.setString("schemaVersion", "1");

  expect(storage.getString("schemaVersion")).toBe("1");
});

test("plays a light impact and ignores a rejection", () => {
  jest.mocked(impactAsync).mockRejectedValue(new Error("No vibrator"));

  deviceServices.haptics.playImpact();

  expect(impactAsync).toHaveBeenCalledWith("light");
});

test("reports the native version, and no feedback address unless one is configured", () => {
  expect(deviceServices.appInfo).toEqual({ version: "1.2.3", feedbackEmail: null });
});
