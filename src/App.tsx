import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import type { Services } from "@/services/services";
import { AppRuntime } from "@/shell/AppRuntime";

const routeContext = require.context("../app");

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppRuntime services={services}>
      <ExpoRoot context={routeContext} />
    </AppRuntime>
  );
}
