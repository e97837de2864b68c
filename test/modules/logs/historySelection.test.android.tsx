import { act } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { getButton, renderApp } from "../../support/renderApp";
import { buildLog, createSeed } from "../../support/seeds";

test("Android Back ends selection mode and stays on History", async () => {
  const seed = createSeed({ activityLogs: [buildLog()] });
  const { user } = await renderApp({ route: "/history", seed });
  await user.press(getButton("Select"));

  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

  expect(getButton("Select")).toBeVisible();
});
