import { screen } from "@testing-library/react-native";

import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";
import { getSchoolYearNotice } from "@/modules/schoolYears/model/schoolYearNotice";

import { getButton, renderApp } from "../../support/renderApp";
import { CURRENT_YEAR, NEXT_YEAR, PREVIOUS_YEAR } from "../../support/schoolYearRecords";
import { createSeed } from "../../support/seeds";

const ACTIVE_NEXT_YEAR = { ...NEXT_YEAR, isActive: true };
const SWITCHED_YEARS = [{ ...CURRENT_YEAR, isActive: false }, ACTIVE_NEXT_YEAR];

describe("getSchoolYearNotice", () => {
  test("returns null without years", () => {
    expect(getSchoolYearNotice([], "2027-01-07")).toBeNull();
  });

  test.each(["2026-08-01", "2027-06-30"])("returns null within the active year: %s", (today) => {
    expect(getSchoolYearNotice([CURRENT_YEAR, NEXT_YEAR], today)).toBeNull();
  });

  test("offers the upcoming year once the active year has ended", () => {
    expect(getSchoolYearNotice([CURRENT_YEAR, NEXT_YEAR], "2027-07-01")).toEqual({
      kind: "switchYear",
      schoolYear: NEXT_YEAR,
    });
  });

  test("offers the year containing today before a pending promotion", () => {
    expect(getSchoolYearNotice(SWITCHED_YEARS, "2027-05-01")).toMatchObject({
      kind: "switchYear",
      schoolYear: { id: "current" },
    });
  });

  test("does not offer the promotion of a year that has ended", () => {
    expect(getSchoolYearNotice(SWITCHED_YEARS, "2028-07-01")?.kind).toBe("yearEnded");
  });
});

describe("on the dashboard", () => {
  function renderDashboard(schoolYears: SchoolYear[], today: string) {
    return renderApp({ seed: createSeed({ schoolYears }), now: `${today}T09:00` });
  }

  test("switches to the year containing today in one tap", async () => {
    const { user } = await renderDashboard(SWITCHED_YEARS, "2027-05-01");

    await user.press(getButton("Switch year"));

    expect(screen.getByText("2026-27 is now active")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Switch year" })).toBeNull();
  });

  test("opens the promotion after switching to a new year", async () => {
    const { user, router } = await renderDashboard([CURRENT_YEAR, NEXT_YEAR], "2027-08-02");

    await user.press(getButton("Switch year"));

    expect(router.getPathname()).toBe("/school-years/promotion");
  });

  test("reports a failed switch", async () => {
    const { user, database } = await renderDashboard([CURRENT_YEAR, NEXT_YEAR], "2027-08-02");
    database.failNextStatement(/^COMMIT/);

    await user.press(getButton("Switch year"));

    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  });

  test("offers to add the next year after the last one ends", async () => {
    const { user } = await renderDashboard([CURRENT_YEAR], "2027-07-01");

    await user.press(getButton("Add a year"));

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("2027-28");
  });

  test("links to a pending promotion", async () => {
    const { user, router } = await renderDashboard(SWITCHED_YEARS, "2027-08-02");

    await user.press(getButton("Review"));

    expect(router.getPathname()).toBe("/school-years/promotion");
  });

  test("offers to add a year containing today before the active year starts", async () => {
    const schoolYears = [PREVIOUS_YEAR, CURRENT_YEAR];
    const { user } = await renderDashboard(schoolYears, "2026-07-15");

    await user.press(getButton("Add a year"));

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Summer 2026");
  });

  test("gives the start date of a year that has not started", async () => {
    await renderDashboard([CURRENT_YEAR], "2026-07-15");

    expect(screen.getByText("2026-27 starts Aug 1. Goals count from that day.")).toBeVisible();
  });
});
