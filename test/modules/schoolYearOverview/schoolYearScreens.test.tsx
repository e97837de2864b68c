import { screen } from "@testing-library/react-native";

import type { Dataset } from "@/database/tables";

import { getButton, pickDate, renderApp } from "../../support/renderApp";
import { CURRENT_YEAR, PREVIOUS_YEAR } from "../../support/schoolYearRecords";
import { createSeed } from "../../support/seeds";

function renderYears(subpath: string, records: Partial<Dataset> = {}) {
  return renderApp({
    route: `/school-years${subpath}`,
    seed: createSeed({ schoolYears: [CURRENT_YEAR, PREVIOUS_YEAR], ...records }),
  });
}

test.each(["", "/edit", "/goals", "/days-off", "/day-off"])(
  "shows the not-found state at /school-years/missing%s",
  async (subpath) => {
    await renderYears(`/missing${subpath}`);

    expect(screen.getByText("This school year isn't here")).toBeVisible();
  },
);

test("moves the Active mark to the year that is made active", async () => {
  const { user } = await renderYears("");

  await user.press(getButton(/^2025-26/));
  await user.press(getButton("Make active"));
  await user.press(getButton("Back"));

  expect(getButton(/Active$/)).toHaveAccessibleName("2025-26, Aug 1, 2025 – Jun 30, 2026, Active");
});

describe("editing", () => {
  test("shows the new name on the detail screen", async () => {
    const { user } = await renderYears("/current");

    await user.press(getButton("Edit school year"));
    await user.paste(screen.getByLabelText("Name"), "Second year");
    await user.press(getButton("Save"));

    expect(screen.getByText("Second year")).toBeVisible();
  });

  test("warns that new dates reset edited quarters", async () => {
    const { user } = await renderYears("/current/edit", {
      quarters: [
        {
          schoolYearId: "current",
          quarterNumber: 1,
          startDate: "2026-08-01",
          endDate: "2026-10-15",
        },
      ],
    });

    await user.press(getButton(/^End date/));
    await pickDate("2027-05-31");

    expect(
      screen.getByText("New dates reset your report quarters to four equal parts."),
    ).toBeVisible();
  });

  test("keeps the typed name when the write fails", async () => {
    const { user, database } = await renderYears("/current/edit");
    await user.paste(screen.getByLabelText("Name"), "Second year");
    database.failNextStatement(/^COMMIT/);

    await user.press(getButton("Save"));

    expect(screen.getByText("Couldn't save — try again")).toBeVisible();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Second year");
  });
});

describe("school day minimum", () => {
  async function enterMinimum(text: string) {
    const app = await renderYears("/current");
    await app.user.press(getButton("School day minimum, Any day with a log counts"));
    await app.user.paste(screen.getByLabelText("Hours that make a school day"), text);
    return app;
  }

  test("shows the saved minimum in its row", async () => {
    const { user } = await enterMinimum("4.5");

    await user.press(getButton("Save"));

    expect(screen.getByText("Days with 4 h 30 min or more count")).toBeVisible();
  });

  test("rejects more than 24 hours", async () => {
    const { user } = await enterMinimum("240");

    await user.press(getButton("Save"));

    expect(
      screen.getByText("Enter a number of hours up to 24, such as 4 or 4.5."),
    ).toBeOnTheScreen();
  });

  test("keeps the typed hours when the write fails", async () => {
    const { user, database } = await enterMinimum("4");
    database.failNextStatement(/^COMMIT/);

    await user.press(getButton("Save"));

    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(screen.getByLabelText("Hours that make a school day")).toHaveDisplayValue("4");
  });
});

describe("deleting", () => {
  async function openDeleteDialog() {
    const app = await renderYears("", { schoolYears: [CURRENT_YEAR] });
    await app.user.press(getButton(/^2026-27/));
    await app.user.press(getButton("Delete school year"));
    return app;
  }

  test("returns to the empty list after the only year is deleted", async () => {
    const { user } = await openDeleteDialog();

    await user.press(getButton("Delete"));

    expect(screen.getByText("No school years yet")).toBeVisible();
  });

  test("keeps the year after Cancel", async () => {
    const { user, database } = await openDeleteDialog();

    await user.press(getButton("Cancel"));

    expect((await database.readTables()).schoolYears).toEqual([CURRENT_YEAR]);
  });

  test("shows a failed write in the dialog", async () => {
    const { user, database } = await openDeleteDialog();
    database.failNextStatement(/^COMMIT/);

    await user.press(getButton("Delete"));

    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  });
});
