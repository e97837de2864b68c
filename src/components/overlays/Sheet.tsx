import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { createContext, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { makeStyles } from "@/theme/makeStyles";
import { radii, sizes, spacing } from "@/theme/tokens";

import { Text } from "../content/Text";
import { IconButton } from "../controls/IconButton";
import { Backdrop } from "./Backdrop";
import { Overlay } from "./Overlay";

export const IsInSheetContext = createContext(false);

interface SheetProps {
  title: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** Rendered through a portal: a child that has a text input must own that input's state. */
  children: ReactNode;
}

/** A bottom sheet that is open while mounted. It fits its content and scrolls when too tall. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (useSafeAreaFrame().width - sizes.contentWidth) / 2);

  return (
    <Overlay label={title} onClose={onClose}>
      <Backdrop onPress={onClose} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.xl}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={[styles.sheet, { marginHorizontal }]}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            <View style={styles.header}>
              <Text role="heading" variant="title" isCompact style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" variant="tinted" onPress={onClose} />
            </View>
            <IsInSheetContext value>{children}</IsInSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = makeStyles(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.inactiveControl,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
}));
