import { screen } from "@testing-library/react-native";

import { getButton, renderApp } from "../support/renderApp";
import { createScheduleSeed, listScheduleRows } from "../support/schedule";
import { buildScheduleItem } from "../support/seeds";

test("acceptance 5: Replace gives Wednesday and Friday exactly Monday's items", async () => {
  const seed = createScheduleSeed(buildScheduleItem({ weekday: 3, subjectId: "art" }));
  const { user } = await renderApp({ route: "/students/ada/schedule", seed });

  await user.press(getButton("Monday, Copy day to…"));
  await user.press(screen.getByRole("checkbox", { name: /^Wednesday/ }));
  await user.press(screen.getByRole("checkbox", { name: /^Friday/ }));
  await user.press(getButton("Copy"));
  await user.press(getButton("Replace"));

  expect(listScheduleRows("Wednesday")).toEqual(["Math, 1 h", "PE, 30 min"]);
  expect(listScheduleRows("Friday")).toEqual(["Math, 1 h", "PE, 30 min"]);
});
