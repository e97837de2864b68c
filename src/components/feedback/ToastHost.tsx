import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { makeStyles } from "@/theme/makeStyles";
import { sizes, spacing } from "@/theme/tokens";

import { Icon } from "../content/Icon";
import { Text } from "../content/Text";
import { Touchable } from "../controls/Touchable";
import { useTabBarLayout } from "../navigation/useTabBarLayout";
import { useFocusedFooterStore } from "../screens/focusedFooterStore";
import type { ToastOptions } from "./toast";

const TOAST_CONFIG: ToastConfig = {
  pill: ({ isVisible, text1, props }: ToastConfigParams<ToastOptions>) =>
    isVisible ? <ToastPill message={text1} {...props} /> : null,
  // The library renders its default type off screen before the first toast.
  success: () => null,
};

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={0} keyboardOffset={0} />;
}

function ToastPill({
  message,
  action,
  isError,
}: ToastOptions & { message?: string }): ReactElement {
  const styles = useStyles();
  const { contentInset } = useTabBarLayout();
  const insets = useSafeAreaInsets();
  const footerHeight = useFocusedFooterStore((state) => state.footerHeight);
  // Toast reads bottomOffset once per toast, whereas a margin follows footerHeight.
  const marginBottom = Math.max(contentInset, insets.bottom + footerHeight + spacing.sm);

  return (
    <View style={[styles.pill, { marginBottom }]}>
      <Icon
        name={isError ? "alert-circle" : "checkmark-circle"}
        color={isError ? "onToast" : "toastAction"}
      />
      <Text variant="bodyStrong" color="onToast" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          role="button"
          label={action.label}
          // The toast's swipe responder requests any touch that moves more than 2 points.
          cancelable={false}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="bodyBold" color="toastAction">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  pill: {
    width: "80%",
    maxWidth: 420,
    minHeight: sizes.input,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.input / 2,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { alignItems: "center", justifyContent: "center" },
}));
