import { type ReactElement, use, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import { Icon } from "../content/Icon";
import { Text } from "../content/Text";
import { SubmitCountContext } from "../forms/SubmitCountContext";
import { ScrollIntoViewContext } from "../screens/useScrollIntoView";
import { useAnnouncement } from "./useAnnouncement";

/** A field's validation message. It scrolls into view when it appears and on each submit. */
export function ErrorText({ message }: { message: string }): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  const submitCount = use(SubmitCountContext);
  useAnnouncement(message);

  useEffect(() => {
    if (viewRef.current) scrollIntoView?.(viewRef.current);
  }, [scrollIntoView, submitCount]);

  return (
    <View ref={viewRef} style={styles.row}>
      <Icon name="alert-circle" size="small" color="danger" />
      <Text role="alert" variant="secondary" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  message: { flex: 1 },
});
