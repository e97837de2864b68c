import { act, fireEvent, screen } from "@testing-library/react-native";

import { flushUpdates, getButton, renderApp } from "../support/renderApp";
import { buildLog, createSeed } from "../support/seeds";

function renderHistory() {
  const seed = createSeed({ activityLogs: [buildLog({ note: "Fractions" })] });
  return renderApp({ route: "/history", seed });
}

function setSearchText(searchText: string) {
  fireEvent.changeText(screen.getByLabelText("Search notes"), searchText);
}

test("a search that is replaced before it starts runs no statement", async () => {
  const { database } = await renderHistory();
  const executeStatement = jest.spyOn(database.connection, "executeStatement");

  for (const searchText of ["1", "12", "123"]) setSearchText(searchText);
  await flushUpdates();

  expect(executeStatement.mock.calls.map(([, parameters]) => parameters?.[0])).toEqual(["*123*"]);
});

test("a query whose reload was aborted reloads when it is shown again", async () => {
  const { user, database } = await renderHistory();
  await user.press(getButton("Log activity"));
  await user.press(screen.getByRole("radio", { name: "30 min" }));
  await user.press(getButton("Save"));
  const { executeStatement } = database.connection;
  jest
    .spyOn(database.connection, "executeStatement")
    .mockImplementation(async (sql, parameters) => {
      if (sql.startsWith("select")) await new Promise((resolve) => setTimeout(resolve, 1000));
      return executeStatement(sql, parameters);
    });
  await user.press(getButton("Undo"));

  setSearchText("x");
  await flushUpdates();
  setSearchText("");
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getAllByRole("button", { name: /^Math, / })).toHaveLength(1);
});
