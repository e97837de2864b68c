import { screen } from "@testing-library/react-native";

import { readPreferences } from "@/modules/preferences/data/preferencesRepository";

import { getButton, renderApp } from "../../support/renderApp";
import { seedSingleStudent } from "../../support/seeds";

async function openSetting(rowName: RegExp, preferences = {}) {
  const app = await renderApp({ route: "/settings", preferences });
  await app.user.press(getButton(rowName));
  return app;
}

test("names the active school year", async () => {
  await renderApp({ route: "/settings", seed: seedSingleStudent });

  expect(screen.getByText("2026/27 is active")).toBeVisible();
});

test("shows the date of the last backup", async () => {
  await renderApp({ route: "/settings", preferences: { lastBackupDate: "2027-01-02" } });

  expect(screen.getByText("Last backup Jan 2")).toBeVisible();
});

describe("duration presets", () => {
  test("stores an added preset in sorted order", async () => {
    const { user, storage } = await openSetting(/^Duration presets/);

    await user.paste(screen.getByLabelText("Minutes"), "20");
    await user.press(getButton("Add preset"));

    expect(readPreferences(storage).preferences.presetMinutes).toEqual([15, 20, 30, 45, 60, 90]);
  });

  test("removes a preset", async () => {
    const { user, storage } = await openSetting(/^Duration presets/);

    await user.press(getButton("Remove 45 min"));

    expect(readPreferences(storage).preferences.presetMinutes).toEqual([15, 30, 60, 90]);
  });

  test.each([
    [[45], "45", "You already have that preset."],
    [[45], "800", "Enter between 1 minute and 12 hours."],
    [[1, 2, 3, 4, 5, 6, 7, 8], "9", "You can have up to 8 presets."],
  ])("with presets %p, rejects %s minutes", async (presetMinutes, minutesText, expectedMessage) => {
    const { user } = await openSetting(/^Duration presets/, { presetMinutes });

    await user.paste(screen.getByLabelText("Minutes"), minutesText);
    await user.press(getButton("Add preset"));

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test("rejects removing the only preset", async () => {
    const { user } = await openSetting(/^Duration presets/, { presetMinutes: [45] });

    await user.press(getButton("Remove 45 min"));

    expect(screen.getByText("Keep at least one preset.")).toBeVisible();
  });

  test("keeps the typed value when the storage write fails", async () => {
    const { user, storage } = await openSetting(/^Duration presets/);
    jest.spyOn(storage, "setString").mockImplementation(() => {
      throw new Error("ENOSPC");
    });

    await user.paste(screen.getByLabelText("Minutes"), "20");
    await user.press(getButton("Add preset"));

    expect(screen.getByText("Couldn't save — try again")).toBeVisible();
    expect(screen.getByLabelText("Minutes")).toHaveDisplayValue("20");
  });
});

test("stores Sunday as weekStart 7", async () => {
  const { user, storage } = await openSetting(/^Week starts on/);

  await user.press(screen.getByRole("radio", { name: "Sunday" }));

  expect(readPreferences(storage).preferences.weekStart).toBe(7);
});

test("applies the dark palette when Dark is chosen", async () => {
  const { user } = await openSetting(/^Appearance/);

  await user.press(screen.getByRole("radio", { name: "Dark" }));

  expect(screen.getByRole("heading", { name: "Appearance" })).toHaveStyle({ color: "#E6ECE9" });
});

describe("Send Feedback", () => {
  test("opens a draft with the app version and no recipient", async () => {
    const { services } = await openSetting(/^Send Feedback/);

    expect(services.mail.openDraft).toHaveBeenCalledWith({
      recipient: null,
      subject: "Hoursprout feedback",
      body: "\n\nHoursprout version 1.2.3",
    });
  });

  test("addresses the draft to the configured feedbackEmail", async () => {
    const { user, services } = await renderApp({ route: "/settings" });
    services.appInfo.feedbackEmail = "feedback@example.com";

    await user.press(getButton("Send Feedback"));

    expect(services.mail.openDraft).toHaveBeenCalledWith(
      expect.objectContaining({ recipient: "feedback@example.com" }),
    );
  });

  test("reports an unavailable mail app", async () => {
    const { user, services } = await renderApp({ route: "/settings" });
    services.mail.openDraft.mockResolvedValue("unavailable");

    await user.press(getButton("Send Feedback"));

    expect(screen.getByText("No mail app is set up on this device.")).toBeVisible();
  });
});

test("shows the app version in About & Privacy", async () => {
  await openSetting(/^About & Privacy/);

  expect(screen.getByText("Version 1.2.3")).toBeVisible();
});
