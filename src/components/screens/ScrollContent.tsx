import { type ReactElement, type ReactNode } from "react";
import { type RefreshControlProps, StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { spacing } from "@/theme/tokens";

import { layoutStyles } from "./layoutStyles";
import { ScrollIntoViewContext, useScrollIntoView } from "./useScrollIntoView";

/** Distance kept between the focused input and the keyboard: the footer and one error line. */
const KEYBOARD_OFFSET = 130;

interface ScrollContentProps {
  paddingBottom: number;
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
}

/** The scrolling column of a screen. It keeps the focused input above the keyboard. */
export function ScrollContent({
  paddingBottom,
  refreshControl,
  children,
}: ScrollContentProps): ReactElement {
  const { scrollViewRef, viewportRef, contentRef, scrollIntoView } =
    useScrollIntoView<KeyboardAwareScrollViewRef>();

  return (
    <View ref={viewportRef} style={layoutStyles.fill}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={styles.container}
      >
        <View ref={contentRef} style={[layoutStyles.column, styles.content, { paddingBottom }]}>
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
});
