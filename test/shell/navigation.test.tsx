import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Platform } from "react-native";
import { ScreenStackItem } from "react-native-screens";

import { flushUpdates, renderApp } from "../support/renderApp";

test("pushes a modal and the route above it onto the native stack", async () => {
  await renderApp({ route: "/logs/day" });

  await act(async () => router.navigate("/subjects"));
  await flushUpdates();

  const stackItems = screen.UNSAFE_getAllByType(ScreenStackItem);
  expect(stackItems.map(({ props }) => props.stackPresentation)).toEqual(["push", "push", "push"]);
});

test("gives the tabs the tabbar role on iOS only", async () => {
  await renderApp();

  const tabBar = screen.UNSAFE_queryByProps({ accessibilityRole: "tabbar" });
  expect(tabBar !== null).toBe(Platform.OS === "ios");
});
