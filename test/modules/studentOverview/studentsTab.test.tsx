import { screen } from "@testing-library/react-native";

import type { Dataset } from "@/database/tables";

import { getButton, renderApp } from "../../support/renderApp";
import { buildLog, buildStudent, createSeed } from "../../support/seeds";

function renderTab(tables: Partial<Dataset> = {}) {
  return renderApp({ route: "/students", seed: createSeed(tables) });
}

test("lists the name, the grade and the hours of the active year", async () => {
  await renderTab({
    activityLogs: [buildLog({ durationMinutes: 90 }), buildLog({ date: "2020-01-06" })],
  });

  expect(getButton("Ada, Grade 3 · 1.5 h this year")).toBeVisible();
});

test("omits the hours when there is no school year", async () => {
  await renderTab({ schoolYears: [] });

  expect(getButton("Ada, Grade 3")).toBeVisible();
});

test("lists archived students last, under their own heading", async () => {
  await renderTab({
    students: [buildStudent({ isArchived: true }), buildStudent({ name: "Ben" })],
  });

  const texts = screen.getAllByText(/^(Ada|Ben|Archived)$/).map((text) => text.props.children);

  expect(texts).toEqual(["Ben", "Archived", "Ada"]);
});

test.each(["Add student", "Add a student"])(
  "the button %s of the empty tab opens the form",
  async (name) => {
    const { user, router } = await renderTab({ students: [] });

    await user.press(getButton(name));

    expect(router.getPathname()).toBe("/students/new");
  },
);

test("shows an edited grade after returning from student detail", async () => {
  const { user } = await renderTab();
  await user.press(getButton(/^Ada,/));
  await user.press(getButton("Edit student"));
  await user.press(screen.getByRole("radio", { name: "Grade 4" }));
  await user.press(getButton("Save"));

  await user.press(getButton("Back"));

  expect(getButton("Ada, Grade 4 · 0 h this year")).toBeVisible();
});
