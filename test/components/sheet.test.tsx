import BottomSheet from "@gorhom/bottom-sheet";
import { act, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { getButton, renderApp } from "../support/renderApp";

async function openPresetSheet() {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  const app = await renderApp({ route: "/settings" });
  addListener.mockClear();
  await app.user.press(getButton(/^Duration presets/));
  return { ...app, backHandler: addListener.mock.lastCall?.[1] };
}

function querySheetTitle() {
  return screen.queryByRole("heading", { name: "Duration presets" });
}

test("hides the screen beneath it from screen readers", async () => {
  await openPresetSheet();

  expect(screen.queryByRole("button", { name: "Back" })).toBeNull();
});

test("closes on hardware Back on Android only", async () => {
  const { backHandler } = await openPresetSheet();

  await act(async () => backHandler?.({ type: "hardwareBackPress", timeStamp: 0 }));

  expect(querySheetTitle() === null).toBe(Platform.OS === "android");
});

test("keeps typed text after Keep editing", async () => {
  const { user } = await openPresetSheet();
  await user.paste(screen.getByLabelText("Minutes"), "20");

  await user.press(getButton("Close"));
  await user.press(getButton("Keep editing"));

  expect(screen.getByLabelText("Minutes")).toHaveDisplayValue("20");
});

test("asks before discarding typed text when the library reports a close", async () => {
  const { user } = await openPresetSheet();
  await user.paste(screen.getByLabelText("Minutes"), "20");

  await act(async () => screen.UNSAFE_getByType(BottomSheet).props.onClose());

  expect(screen.getByRole("heading", { name: "Discard your changes?" })).toBeVisible();
});

test("closes after Discard", async () => {
  const { user } = await openPresetSheet();
  await user.paste(screen.getByLabelText("Minutes"), "20");

  await user.press(getButton("Close"));
  await user.press(getButton("Discard"));

  expect(querySheetTitle()).toBeNull();
});
