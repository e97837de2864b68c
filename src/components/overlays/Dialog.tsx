import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { makeStyles } from "@/theme/makeStyles";
import { radii, sizes, spacing } from "@/theme/tokens";

import { Text } from "../content/Text";
import { Button, type ButtonProps } from "../controls/Button";
import { useAnnouncement } from "../feedback/useAnnouncement";
import { Backdrop } from "./Backdrop";
import { Overlay } from "./Overlay";

interface DialogProps {
  title: string;
  /** Names the consequence. */
  message: string;
  /** Stacked above the cancel button. Labels are verbs. */
  actions?: ButtonProps[];
  cancelLabel?: string;
  /** The failure of an action; the dialog stays open so that the user can retry. */
  errorMessage?: string;
  onCancel: () => void;
}

/** A question or message that is open while mounted. */
export function Dialog({
  title,
  message,
  actions = [],
  cancelLabel = "Cancel",
  errorMessage,
  onCancel,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(errorMessage ?? null);

  return (
    <Overlay label={title} onClose={onCancel}>
      <View
        style={[
          styles.container,
          { paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <Backdrop onPress={onCancel} />
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="title" isCentered>
            {title}
          </Text>
          <Text color="secondaryText" isCentered style={styles.message}>
            {message}
          </Text>
          {errorMessage ? (
            <Text role="alert" variant="label" color="danger" isCentered style={styles.message}>
              {errorMessage}
            </Text>
          ) : null}
          {actions.map((action) => (
            <Button key={action.label} isSmall {...action} />
          ))}
          <Button
            label={cancelLabel}
            variant={actions.length === 0 ? "secondary" : "text"}
            isSmall
            onPress={onCancel}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
  },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: sizes.dialogWidth,
    borderRadius: radii.dialog,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xl },
  message: { marginBottom: spacing.sm },
}));
