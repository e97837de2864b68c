import { readdirSync } from "node:fs";
import path from "node:path";

import { screen } from "@testing-library/react-native";

import { renderApp } from "../support/renderApp";
import { seedSampleFamily } from "../support/seeds";
import { createTestDatabase } from "../support/testDatabase";

/** Every file in app/ as a URL pattern, such as /students/[studentId]/edit. */
const ROUTE_PATTERNS = readdirSync("app", { recursive: true, encoding: "utf8" })
  .filter((filePath) => filePath.endsWith(".tsx") && !filePath.includes("_layout"))
  .map(
    (filePath) =>
      `/${filePath.replaceAll(path.sep, "/").replace(/\(tabs\)\/|\/?index|\.tsx/g, "")}`,
  );

/** A host view with the responder handlers is the output of a Pressable. */
function listPressables() {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) =>
      typeof type === "string" &&
      props.onClick &&
      props.onResponderGrant &&
      props.accessible &&
      !props.onChangeText,
  );
}

test.each(ROUTE_PATTERNS)("every pressable on %s has a role and a name", async (routePattern) => {
  const database = await createTestDatabase(seedSampleFamily);
  const { activityLogs } = await database.readTables();
  const ids: Record<string, string> = {
    studentId: "ada",
    subjectId: "math",
    schoolYearId: "current",
    logId: activityLogs[0].id,
  };

  await renderApp({ database, route: routePattern.replace(/\[(\w+)\]/, (_, name) => ids[name]) });

  const pressables = listPressables().map(({ props }) => ({
    role: props.role,
    name: props.accessibilityLabel,
  }));
  expect(pressables).not.toHaveLength(0);
  expect(pressables.filter(({ role, name }) => !role || !name)).toEqual([]);
});

test.each(ROUTE_PATTERNS.filter((pattern) => pattern.includes("[")))(
  "%s shows the not-found state for a deleted record",
  async (routePattern) => {
    await renderApp({ route: routePattern.replace(/\[\w+\]/, "deleted") });

    expect(screen.getByText(/^This .+ isn't here$/)).toBeVisible();
  },
);
