import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { Dialog } from "@/components/overlays/Dialog";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/services/ServicesContext";

import { buildFeedbackDraft } from "../model/feedbackDraft";

export function SupportRows(): ReactElement {
  const { mail, appInfo } = useServices();
  const [isMailUnavailable, setIsMailUnavailable] = useState(false);
  const feedback = useAsyncAction(() => mail.openDraft(buildFeedbackDraft(appInfo)), {
    onSuccess: (outcome) => setIsMailUnavailable(outcome === "unavailable"),
  });

  return (
    <>
      <RowGroup>
        <Row icon="mail" title="Send Feedback" onPress={feedback.run} />
        <Row
          icon="information-circle"
          title="About & Privacy"
          onPress={() => router.navigate("/settings/about")}
        />
      </RowGroup>
      {isMailUnavailable && (
        <Dialog
          title="Can't open mail"
          message="No mail app is set up on this device."
          cancelLabel="Close"
          onCancel={() => setIsMailUnavailable(false)}
        />
      )}
    </>
  );
}
