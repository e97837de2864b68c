import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { EmptyState, type EmptyStateProps } from "../feedback/EmptyState";
import { Screen } from "./Screen";

/** A full-screen message that depends on neither the router nor the database. */
export function MessageScreen(props: EmptyStateProps): ReactElement {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
