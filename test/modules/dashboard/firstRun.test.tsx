import { screen } from "@testing-library/react-native";

import { getButton, renderApp } from "../../support/renderApp";
import { buildLog, buildSchoolYear, buildStudent, createSeed } from "../../support/seeds";

test.each([
  [/^Add a school year/, "/school-years/new"],
  [/^Add a student/, "/students/new"],
  [/^Add subjects/, "/subjects/new"],
  [/^Restore from a backup/, "/backup/restore"],
  [/^Import a spreadsheet/, "/import"],
])("the button %s opens %s", async (name, expected) => {
  const { user, router } = await renderApp();

  await user.press(getButton(name));

  expect(router.getPathname()).toBe(expected);
});

test("marks only the completed steps as done", async () => {
  const schoolYear = buildSchoolYear({ startDate: "2026-08-01", endDate: "2027-06-30" });
  await renderApp({ seed: createSeed({ schoolYears: [schoolYear], students: [], subjects: [] }) });

  expect(getButton(/done$/)).toHaveAccessibleName(
    "Add a school year, 2026/27 · Aug 1 – Jun 30, done",
  );
});

test("Continue opens the first incomplete step", async () => {
  const { user, router } = await renderApp({ seed: createSeed({ students: [], subjects: [] }) });

  await user.press(getButton("Continue"));

  expect(router.getPathname()).toBe("/students/new");
});

test("shows the dashboard once the last step is saved", async () => {
  const { user } = await renderApp({ seed: createSeed({ students: [] }) });
  await user.press(getButton("Continue"));
  await user.paste(screen.getByLabelText("Name"), "Ada");
  await user.press(screen.getByRole("radio", { name: "Grade 3" }));

  await user.press(getButton("Save"));

  expect(getButton("Log activity for Ada")).toBeVisible();
});

test("keeps the chart and offers a year when a family with logs has none", async () => {
  await renderApp({ seed: createSeed({ schoolYears: [], activityLogs: [buildLog()] }) });

  expect(getButton("Thursday, January 7: 45 minutes")).toBeVisible();
  expect(getButton("Add a year")).toBeVisible();
});

test("links to the Students tab when every student is archived", async () => {
  const { user, router } = await renderApp({
    seed: createSeed({ students: [buildStudent({ isArchived: true })] }),
  });

  await user.press(getButton("Go to Students"));

  expect(router.getPathname()).toBe("/students");
});
