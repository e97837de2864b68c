import { act } from "@testing-library/react-native";
import { router } from "expo-router";

import { openHistory } from "@/modules/logs/navigation/openHistory";
import { useHistoryFilterStore } from "@/modules/logs/store/historyFilterStore";

import { flushUpdates, renderApp } from "../../support/renderApp";
import { seedSingleStudent } from "../../support/seeds";

async function openAdaHistory() {
  await act(async () => openHistory({ date: "2027-01-05", studentId: "ada" }));
  await flushUpdates();
}

test.each(["/", "/students/ada"])("shows the root History tab from %s", async (route) => {
  const app = await renderApp({ route, seed: seedSingleStudent });

  await openAdaHistory();

  expect(app.router.getPathname()).toBe("/history");
  expect(router.canDismiss()).toBe(false);
});

test("replaces the earlier filters", async () => {
  await renderApp({ seed: seedSingleStudent });
  useHistoryFilterStore.getState().updateFilters({ subjectId: "math", searchText: "map" });

  await openAdaHistory();

  expect(useHistoryFilterStore.getState().filters).toEqual({
    studentId: "ada",
    subjectId: null,
    typeId: null,
    dateRange: { startDate: "2027-01-05", endDate: "2027-01-05" },
    searchText: "",
  });
});
