import { screen } from "@testing-library/react-native";

import { readPreferences } from "@/modules/preferences/data/preferencesRepository";

import { openSqlJsConnection } from "../../dev/node/sqlJsConnection";
import { getButton, renderApp } from "../support/renderApp";
import { seedSingleStudent } from "../support/seeds";
import { createTestDatabase } from "../support/testDatabase";

test("mirrors user_version to the schemaVersion setting", async () => {
  const { storage } = await renderApp();

  expect(storage.getString("schemaVersion")).toBe("1");
});

test("opens the app on Try again after a failed open", async () => {
  const { user } = await renderApp({
    configureServices: (services) =>
      services.openDatabaseConnection.mockRejectedValueOnce(new Error("SQLITE_CANTOPEN")),
  });

  await user.press(getButton("Try again"));

  expect(screen.getByRole("tab", { name: "Dashboard" })).toBeVisible();
});

test("reports a corrupt database file without writing to it", async () => {
  const connection = await openSqlJsConnection(new Uint8Array(4096).fill(7));
  const executeStatement = jest.spyOn(connection, "executeStatement");

  await renderApp({
    configureServices: (services) => services.openDatabaseConnection.mockResolvedValue(connection),
  });

  expect(screen.getByText("Couldn't open your records")).toBeVisible();
  expect(executeStatement.mock.calls).toEqual([
    ["PRAGMA foreign_keys = OFF"],
    ["PRAGMA user_version"],
  ]);
});

test("reports a database from a newer version without changing it", async () => {
  const database = await createTestDatabase(seedSingleStudent);
  await database.connection.executeStatement("PRAGMA user_version = 99");
  const initialTables = await database.readTables();

  await renderApp({ database });

  expect(screen.getByText("Hoursprout needs an update")).toBeVisible();
  expect(await database.readTables()).toEqual(initialTables);
});

describe("corrupt preferences", () => {
  function renderWithCorruptPreferences() {
    return renderApp({
      configureServices: (services) => services.openKeyValueStorage().setString("preferences", "{"),
    });
  }

  test("are reported in a dialog", async () => {
    await renderWithCorruptPreferences();

    expect(screen.getByText("Some settings were reset")).toBeVisible();
  });

  test("are replaced by valid ones once acknowledged", async () => {
    const { user, storage } = await renderWithCorruptPreferences();

    await user.press(getButton("Continue"));

    expect(readPreferences(storage).invalidKeys).toEqual([]);
  });
});

test("shows the error boundary when a screen throws while rendering", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});

  await renderApp({
    route: "/settings/about",
    configureServices: (services) => Object.assign(services, { appInfo: null }),
  });

  expect(screen.getByText("Something went wrong")).toBeVisible();
});

test("leaves a screen that throws on every render", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const { user } = await renderApp({
    configureServices: (services) => Object.assign(services, { appInfo: null }),
  });
  await user.press(getButton("Settings"));
  await user.press(getButton("About & Privacy"));

  await user.press(getButton("Try again"));

  expect(screen.getByText("Welcome to Hoursprout")).toBeVisible();
});

test("leads from an unknown route to the dashboard", async () => {
  const { user, router } = await renderApp({ route: "/missing" });

  await user.press(getButton("Go to Dashboard"));

  expect(router.getPathname()).toBe("/");
});
