import { getButton, openSheet } from "../../browser/previewPage";
import type { ScreenState } from "../screenState";

const route = "/settings";

export const screenStates: ScreenState[] = [
  { name: "settings", route, scenario: "sampleFamily" },
  { name: "settings-about", route: "/settings/about" },
  {
    name: "settings-presets",
    route,
    prepare: (page) => openSheet(getButton(page, /^Duration presets/)),
  },
  {
    name: "settings-presets-error",
    route,
    async prepare(page) {
      await openSheet(getButton(page, /^Duration presets/));
      await page.getByLabel("Minutes").fill("45");
      await getButton(page, "Add preset").click();
    },
  },
  {
    name: "settings-week-start",
    route,
    prepare: (page) => openSheet(getButton(page, /^Week starts on/)),
  },
  {
    name: "settings-appearance",
    route,
    prepare: (page) => openSheet(getButton(page, /^Appearance/)),
  },
  {
    name: "settings-no-mail-dialog",
    route,
    faults: ["mail"],
    prepare: (page) => getButton(page, "Send Feedback").click(),
  },
];
