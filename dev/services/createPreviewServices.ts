import type { Services } from "@/services/services";

import { version } from "../../package.json";
import { browserDocumentPicker } from "./browserDocumentPicker";
import { browserFiles, browserPrinting, browserSharing } from "./browserFiles";
import { isFaultEnabled, throwIfFaultEnabled } from "./faults";
import { openPreviewConnection } from "./previewConnection";
import { PreviewDatePicker } from "./PreviewDatePicker";
import { openPreviewStorage } from "./previewStorage";

/** Reads the `scenario`, `seed` and `fault` parameters of the page URL. */
export function createPreviewServices(parameters: URLSearchParams): Services {
  const scenarioName = parameters.get("scenario");
  const randomSeed = parameters.has("seed") ? Number(parameters.get("seed")) : undefined;
  window.previewFaults = parameters.getAll("fault");

  return {
    openDatabaseConnection: () => openPreviewConnection(scenarioName, randomSeed),
    openKeyValueStorage: () => openPreviewStorage(!scenarioName),
    files: browserFiles,
    sharing: browserSharing,
    printing: browserPrinting,
    documentPicker: browserDocumentPicker,
    mail: {
      async openDraft({ subject, body }) {
        if (isFaultEnabled("mail")) return "unavailable";
        window.alert(`Mail draft: ${subject}\n${body}`);
        return "opened";
      },
    },
    haptics: { playImpact() {} },
    get appInfo() {
      throwIfFaultEnabled("render");
      return { version, feedbackEmail: null };
    },
    generateId: () => crypto.randomUUID(),
    DatePicker: PreviewDatePicker,
  };
}
