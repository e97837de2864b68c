import { screen } from "@testing-library/react-native";

import { getButton, renderApp } from "../support/renderApp";

test("acceptance 1: a fresh install shows the setup steps on the dashboard", async () => {
  await renderApp();

  expect(getButton(/^Add a school year/)).toBeVisible();
  expect(getButton(/^Add a student/)).toBeVisible();
  expect(getButton(/^Add subjects/)).toBeVisible();
});

test("acceptance 1: a fresh install lists Core and Elective with no subjects", async () => {
  const { user } = await renderApp();

  await user.press(getButton("Settings"));
  await user.press(getButton(/^Subjects & Types/));

  expect(screen.getByRole("heading", { name: "Core" })).toBeVisible();
  expect(screen.getByRole("heading", { name: "Elective" })).toBeVisible();
  expect(screen.getAllByText("No subjects yet")).toHaveLength(2);
});
