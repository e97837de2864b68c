import { screen } from "@testing-library/react-native";

import { getButton, renderApp } from "../../support/renderApp";
import {
  buildGoal,
  createSeed,
  ELECTIVE_TYPE_ID,
  type Seed,
  seedSingleStudent,
} from "../../support/seeds";

const route = "/subjects";

async function openTypeSheet(typeName: string, seed?: Seed) {
  const app = await renderApp({ route, seed });
  await app.user.press(getButton(`Edit type ${typeName}`));
  return app;
}

test("opens the subject form with the type of the pressed card", async () => {
  const { user } = await renderApp({ route });

  await user.press(getButton("Add subject to Elective"));

  expect(screen.getByRole("radio", { name: "Elective" })).toBeChecked();
});

test("lists an added type", async () => {
  const { user } = await renderApp({ route });
  await user.press(getButton("Add type"));
  await user.paste(screen.getByLabelText("Type name"), "Life Skills");

  await user.press(getButton("Save"));

  expect(screen.getByRole("heading", { name: "Life Skills" })).toBeVisible();
});

test("lists a renamed type", async () => {
  const { user } = await openTypeSheet("Core");
  await user.paste(screen.getByLabelText("Type name"), "Required");

  await user.press(getButton("Save"));

  expect(screen.getByRole("heading", { name: "Required" })).toBeVisible();
});

test("keeps the typed type name when the write fails", async () => {
  const { user, database } = await openTypeSheet("Core");
  await user.paste(screen.getByLabelText("Type name"), "Required");
  database.failNextStatement(/^COMMIT/);

  await user.press(getButton("Save"));

  expect(screen.getByText("Couldn't save — try again")).toBeVisible();
  expect(screen.getByLabelText("Type name")).toHaveDisplayValue("Required");
});

test("explains why a type with subjects cannot be deleted", async () => {
  const { user } = await openTypeSheet("Core", seedSingleStudent);

  await user.press(getButton("Delete type"));

  expect(screen.getByText("Core can't be deleted")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
});

test("warns that deleting a type deletes its goals", async () => {
  const goals = [buildGoal({ typeId: ELECTIVE_TYPE_ID })];
  const { user } = await openTypeSheet("Elective", createSeed({ goals }));

  await user.press(getButton("Delete type"));

  expect(screen.getByText(/^Its 1 goal will be deleted too/)).toBeVisible();
});

test("has no types after Core and Elective are deleted and the app restarts", async () => {
  const { user, database } = await renderApp({ route });
  for (const typeName of ["Core", "Elective"]) {
    await user.press(getButton(`Edit type ${typeName}`));
    await user.press(getButton("Delete type"));
    await user.press(getButton("Delete"));
  }

  screen.unmount();
  await renderApp({ route, database });

  expect(screen.getByText("No types yet")).toBeVisible();
});
