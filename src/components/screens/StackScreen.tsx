import { type ReactElement, type ReactNode, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/theme/tokens";

import { Footer, MINIMUM_FOOTER_HEIGHT } from "./Footer";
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
  const [footerHeight, setFooterHeight] = useState(MINIMUM_FOOTER_HEIGHT);
  const paddingBottom = footer ? spacing.lg : insets.bottom + spacing.xl;

  return (
    <Screen>
      <Header {...headerProps} />
      {isScrollable ? (
        <ScrollContent paddingBottom={paddingBottom} footerHeight={footer ? footerHeight : 0}>
          {children}
        </ScrollContent>
      ) : (
        children
      )}
      {footer ? (
        <Footer footerHeight={footerHeight} onHeightChange={setFooterHeight}>
          {footer}
        </Footer>
      ) : null}
    </Screen>
  );
}
