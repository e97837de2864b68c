import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { SummaryCard } from "@/components/content/SummaryCard";
import { StackScreen } from "@/components/screens/StackScreen";
import { useTheme } from "@/theme/ThemeProvider";

export function ReadingStep({ fileName }: { fileName: string }): ReactElement {
  const { colors } = useTheme();

  // LoadingState delays its spinner with a timer, which cannot fire while parsing blocks the thread.
  return (
    <StackScreen title="Import" subtitle={fileName}>
      <SummaryCard icon="document-text" headline="Reading…" description="Nothing is saved yet.">
        <ActivityIndicator aria-label="Reading the file" color={colors.primary} />
      </SummaryCard>
    </StackScreen>
  );
}
