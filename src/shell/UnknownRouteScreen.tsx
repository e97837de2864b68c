import { router } from "expo-router";
import type { ReactElement } from "react";

import { MessageScreen } from "@/components/screens/MessageScreen";

export function UnknownRouteScreen(): ReactElement {
  return (
    <MessageScreen
      icon="compass"
      title="This page isn't here"
      message="The link may be out of date."
      action={{ label: "Go to Dashboard", onPress: () => router.dismissTo("/") }}
    />
  );
}
