import BottomSheet from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { makeStyles } from "@/theme/makeStyles";
import { radii, sizes, spacing } from "@/theme/tokens";

import { Text } from "../content/Text";
import { IconButton } from "../controls/IconButton";
import { Backdrop } from "./Backdrop";
import { DiscardChangesDialog } from "./DiscardChangesDialog";
import { Overlay } from "./Overlay";
import { SheetBody } from "./SheetBody";
import { SheetContext } from "./SheetContext";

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
  const windowSize = useWindowDimensions();
  const marginHorizontal = Math.max(0, (windowSize.width - sizes.contentWidth) / 2);
  // Below the container's height: after a window resize, BottomSheet ignores a move to position 0.
  const maximumHeight = windowSize.height - insets.top - spacing.xl;
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (hasUnsavedChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <>
      <Overlay label={title} hasExitAnimation onClose={requestClose}>
        <Backdrop onPress={requestClose} />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose={!hasUnsavedChanges}
          keyboardBlurBehavior="restore"
          topInset={insets.top}
          maxDynamicContentSize={maximumHeight}
          backgroundComponent={null}
          handleComponent={SheetHandle}
          style={[styles.sheet, { marginHorizontal }]}
          onClose={requestClose}
        >
          <SheetBody>
            <View style={styles.header}>
              <Text role="heading" variant="title" isCompact style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" variant="tinted" onPress={requestClose} />
            </View>
            <SheetContext value={setHasUnsavedChanges}>{children}</SheetContext>
          </SheetBody>
        </BottomSheet>
      </Overlay>
      {isConfirmingDiscard && (
        <DiscardChangesDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </>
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
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
}));
