import { screen } from "@testing-library/react-native";

import type { Dataset } from "@/database/tables";

import { getButton, renderApp } from "../../support/renderApp";
import {
  buildGoal,
  buildSchoolDayGoal,
  buildStudent,
  CORE_TYPE_ID,
  createSeed,
} from "../../support/seeds";

async function renderEditor(records: Partial<Dataset> = {}, queryString = "") {
  const app = await renderApp({
    route: `/school-years/current/goals${queryString}`,
    seed: createSeed({
      students: [
        buildStudent(),
        buildStudent({ name: "Ben" }),
        buildStudent({ name: "Cora", isArchived: true }),
      ],
      ...records,
    }),
  });
  return {
    ...app,
    enterText: (label: string, text: string) => app.user.paste(screen.getByLabelText(label), text),
    selectStudent: (name: string) => app.user.press(screen.getByRole("radio", { name })),
    saveAndReadTables: async () => {
      await app.user.press(getButton("Save"));
      return app.database.readTables();
    },
  };
}

test("saves Missouri's 1,000 overall, 600 Core and 400 Core at home", async () => {
  const { user, enterText, saveAndReadTables } = await renderEditor();

  await enterText("Overall", "1,000");
  await enterText("Core", "600");
  await user.press(getButton(/^More goals/));
  await enterText("Core at home", "400");

  expect((await saveAndReadTables()).goals).toMatchObject([
    { studentId: null, typeId: null, isHomeOnly: false, targetMinutes: 60_000 },
    { studentId: null, typeId: CORE_TYPE_ID, isHomeOnly: false, targetMinutes: 36_000 },
    { studentId: null, typeId: CORE_TYPE_ID, isHomeOnly: true, targetMinutes: 24_000 },
  ]);
});

test("saves Tennessee's 180 days of 4 hours", async () => {
  const { user, enterText, saveAndReadTables } = await renderEditor();

  await user.press(getButton(/^More goals/));
  await enterText("School days", "180");
  await enterText("Hours that make a school day", "4");

  expect(await saveAndReadTables()).toMatchObject({
    schoolDayGoals: [{ studentId: null, targetDays: 180 }],
    schoolYears: [{ minimumDayMinutes: 240 }],
  });
});

test("saves edits to the defaults and to several students together", async () => {
  const { enterText, selectStudent, saveAndReadTables } = await renderEditor();

  await enterText("Overall", "100");
  await selectStudent("Ada");
  await enterText("Overall", "7,5");
  await selectStudent("Ben");
  await enterText("Overall", "0");

  expect((await saveAndReadTables()).goals).toMatchObject([
    { studentId: null, targetMinutes: 6000 },
    { studentId: "ada", targetMinutes: 450 },
    { studentId: "ben", targetMinutes: 0 },
  ]);
});

test("shows typed text again after switching students and back", async () => {
  const { enterText, selectStudent } = await renderEditor({ goals: [buildGoal()] });

  await enterText("Overall", "875");
  await selectStudent("Ada");
  await selectStudent("Everyone");

  expect(screen.getByLabelText("Overall")).toHaveDisplayValue("875");
});

test("shows an unsaved default as the placeholder of a blank override", async () => {
  const { enterText, selectStudent } = await renderEditor();

  await enterText("Core", "600");
  await selectStudent("Ada");

  expect(screen.getByLabelText("Core")).toHaveProp("placeholder", "600");
});

test.each(["", "0"])("removes a default whose text becomes %j", async (text) => {
  const { enterText, saveAndReadTables } = await renderEditor({ goals: [buildGoal()] });

  await enterText("Overall", text);

  expect((await saveAndReadTables()).goals).toEqual([]);
});

test("keeps the exact override of an archived student", async () => {
  const { saveAndReadTables } = await renderEditor({
    goals: [buildGoal({ studentId: "cora", targetMinutes: 59_999 })],
  });

  expect((await saveAndReadTables()).goals).toMatchObject([
    { studentId: "cora", targetMinutes: 59_999 },
  ]);
});

test("selects the student whose input is invalid", async () => {
  const { user, enterText, selectStudent } = await renderEditor({}, "?studentId=ben");
  await enterText("Core", "lots");
  await selectStudent("Everyone");

  await user.press(getButton("Save"));

  expect(screen.getByRole("radio", { name: "Ben" })).toBeChecked();
  expect(
    screen.getByText("Enter a number of hours up to 10,000, such as 900 or 87.5."),
  ).toBeVisible();
});

test("expands More goals when one of them is in use", async () => {
  await renderEditor({ schoolDayGoals: [buildSchoolDayGoal()] });

  expect(screen.getByLabelText("School days")).toHaveDisplayValue("180");
});

test("names the students who have overrides", async () => {
  await renderEditor({ goals: [buildGoal({ studentId: "ben" })] });

  expect(screen.getByText(/Different goals are set for Ben\.$/)).toBeVisible();
});

test("opens the defaults for an unknown studentId", async () => {
  await renderEditor({}, "?studentId=missing");

  expect(screen.getByRole("radio", { name: "Everyone" })).toBeChecked();
});

test("asks before discarding an edit to a hidden student", async () => {
  const { user, enterText, selectStudent } = await renderEditor({}, "?studentId=ben");
  await enterText("Core", "5");
  await selectStudent("Ada");

  await user.press(getButton("Close"));

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("keeps the typed goals when the write fails", async () => {
  const { user, database, enterText } = await renderEditor();
  await enterText("Overall", "900");
  database.failNextStatement(/^COMMIT/);

  await user.press(getButton("Save"));

  expect(screen.getByText("Couldn't save — try again")).toBeVisible();
  expect(screen.getByLabelText("Overall")).toHaveDisplayValue("900");
});
