import { router } from "expo-router";
import type { ReactElement } from "react";

import { SummaryCard } from "@/components/content/SummaryCard";
import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/feedback/Notice";
import { useAnnouncement } from "@/components/feedback/useAnnouncement";
import { StackScreen } from "@/components/screens/StackScreen";
import type { AsyncAction } from "@/hooks/useAsyncAction";

import type { RecordSummary } from "../model/recordSummary";
import { RecordSummaryRows } from "./RecordSummaryRows";

const HEADLINE = "Records restored";

interface ResultStepProps {
  summary: RecordSummary;
  hasSavedCopy: boolean;
  preferencesWrite: AsyncAction;
}

export function ResultStep({
  summary,
  hasSavedCopy,
  preferencesWrite,
}: ResultStepProps): ReactElement {
  useAnnouncement(HEADLINE);

  return (
    <StackScreen
      title="Restore"
      footer={<Button label="Go to Dashboard" onPress={() => router.dismissTo("/")} />}
    >
      {preferencesWrite.status === "error" && (
        <Notice
          tone="danger"
          message="Your records are restored, but the backup's settings couldn't be saved."
          action={{ label: "Try again", onPress: () => preferencesWrite.run() }}
        />
      )}
      <SummaryCard
        icon="checkmark-circle"
        headline={HEADLINE}
        description={
          hasSavedCopy
            ? "What was here before is saved on this phone. To go back to it, open Restore again."
            : "You can pick up where you left off."
        }
      />
      <RecordSummaryRows label="Now on this phone" summary={summary} />
    </StackScreen>
  );
}
