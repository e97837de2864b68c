import { fireEvent, screen } from "@testing-library/react-native";

import { flushUpdates, getButton, renderApp } from "../../support/renderApp";
import { createScheduleSeed, listScheduleRows } from "../../support/schedule";

const MATH_ROW = "Monday: Math, 1 h";
const PE_ROW = "Monday: PE, 30 min";

function renderSchedule() {
  return renderApp({ route: "/students/ada/schedule", seed: createScheduleSeed() });
}

function fireAccessibilityAction(rowName: string, actionName: string) {
  fireEvent(getButton(rowName), "accessibilityAction", { nativeEvent: { actionName } });
}

test("plays a haptic when a drag begins", async () => {
  const { services } = await renderSchedule();

  fireEvent(screen.getByLabelText("Drag Math", { includeHiddenElements: true }), "pressIn");
  await flushUpdates();

  expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
});

test.each([
  ["Move down", MATH_ROW],
  ["Move up", PE_ROW],
])("%s in the sheet of %s stores the new order", async (buttonName, rowName) => {
  const { user, database } = await renderSchedule();
  await user.press(getButton(rowName));

  await user.press(getButton(buttonName));

  expect((await database.readTables()).scheduleItems).toMatchObject([
    { subjectId: "math", sortOrder: 1 },
    { subjectId: "pe", sortOrder: 0 },
  ]);
});

test.each([
  ["Move up", MATH_ROW],
  ["Move down", PE_ROW],
])("%s is disabled in the sheet of %s", async (buttonName, rowName) => {
  const { user } = await renderSchedule();

  await user.press(getButton(rowName));

  expect(getButton(buttonName)).toBeDisabled();
});

test("the first row's only accessibility action is Move down", async () => {
  await renderSchedule();

  expect(getButton(MATH_ROW)).toHaveProp("accessibilityActions", [
    { name: "moveDown", label: "Move down" },
  ]);
});

test("shows the new order before the write commits", async () => {
  await renderSchedule();

  fireAccessibilityAction(PE_ROW, "moveUp");
  const rowsBeforeCommit = listScheduleRows("Monday");
  await flushUpdates();

  expect(rowsBeforeCommit).toEqual(["PE, 30 min", "Math, 1 h"]);
});

test("shows the stored order and an error when the write fails", async () => {
  const { database } = await renderSchedule();
  database.failNextStatement(/^COMMIT/);

  fireAccessibilityAction(MATH_ROW, "moveDown");
  await flushUpdates();

  expect(listScheduleRows("Monday")).toEqual(["Math, 1 h", "PE, 30 min"]);
  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
});
