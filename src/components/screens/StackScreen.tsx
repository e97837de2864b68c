import type { ReactElement, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/theme/tokens";

import { Footer } from "./Footer";
import { Header, type HeaderProps } from "./Header";
import { Screen } from "./Screen";
import { ScrollContent } from "./ScrollContent";

export interface StackScreenProps extends HeaderProps {
  footer?: ReactNode;
  /** Pass false when children is a list that scrolls itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The shell of every screen outside the tabs. */
export function StackScreen({
  footer,
  isScrollable = true,
  children,
  ...headerProps
}: StackScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = footer ? spacing.lg : insets.bottom + spacing.xl;

  return (
    <Screen>
      <Header {...headerProps} />
      {isScrollable ? (
        <ScrollContent paddingBottom={paddingBottom}>{children}</ScrollContent>
      ) : (
        children
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </Screen>
  );
}
