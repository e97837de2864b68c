import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { App } from "@/App";

import { createPreviewServices } from "./services/createPreviewServices";
import { polyfillTextInputState } from "./services/polyfillTextInputState";
import { preserveCoveredScreenLayout } from "./services/preserveCoveredScreenLayout";

polyfillTextInputState();
preserveCoveredScreenLayout();
const services = createPreviewServices(new URLSearchParams(window.location.search));

function PreviewApp(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(PreviewApp);
