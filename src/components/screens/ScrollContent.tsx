import { type ReactElement, type ReactNode } from "react";
import { type RefreshControlProps, StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardController,
} from "react-native-keyboard-controller";

import { spacing } from "@/theme/tokens";

import { layoutStyles } from "./layoutStyles";
import { ScrollIntoViewContext, useScrollIntoView } from "./useScrollIntoView";

/** Space kept visible beneath the caret: the rest of its input and one error line. */
const CARET_MARGIN = 54;

interface ScrollContentProps {
  paddingBottom: number;
  /** The height of a Footer, which moves above the keyboard. */
  footerHeight?: number;
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
}

/** The scrolling column of a screen. It keeps the focused input above the keyboard. */
export function ScrollContent({
  paddingBottom,
  footerHeight = 0,
  refreshControl,
  children,
}: ScrollContentProps): ReactElement {
  const { scrollViewRef, viewportRef, contentRef, scrollIntoView } =
    useScrollIntoView<KeyboardAwareScrollViewRef>(getKeyboardHeight);

  return (
    <View ref={viewportRef} style={layoutStyles.fill}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + CARET_MARGIN}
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

function getKeyboardHeight(): number {
  return KeyboardController.state().height;
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
});
