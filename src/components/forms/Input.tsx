import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useState } from "react";
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from "react-native";

import { makeStyles } from "@/theme/makeStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { fontScaleLimits, radii, sizes, spacing, typography } from "@/theme/tokens";

import { Text } from "../content/Text";
import { useIsInSheet } from "../overlays/SheetContext";

export interface InputProps extends Omit<
  TextInputProps,
  "style" | "aria-label" | "onFocus" | "onBlur"
> {
  /** The accessible name. */
  label: string;
  /** Secondary text at the right edge, such as a unit or a character count. */
  suffix?: string;
  leading?: ReactNode;
  trailingButton?: ReactNode;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A bordered text input with no visible label. TextField adds the label and the error. */
export function Input({
  label,
  suffix,
  leading,
  trailingButton,
  isInvalid,
  style,
  ...inputProps
}: InputProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const InputComponent = useIsInSheet() ? BottomSheetTextInput : TextInput;
  const isMultiline = inputProps.multiline;

  return (
    <View
      style={[
        styles.frame,
        !isMultiline && styles.singleLineFrame,
        isFocused && styles.focusedFrame,
        isInvalid && styles.invalidFrame,
        style,
      ]}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <InputComponent
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={fontScaleLimits.standard}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isMultiline && styles.multilineInput,
          inputProps.value === "" && styles.emptyInput,
        ]}
        {...inputProps}
      />
      {suffix ? (
        <Text
          variant="secondary"
          isCompact
          style={[styles.suffix, isMultiline && styles.multilineSuffix]}
        >
          {suffix}
        </Text>
      ) : null}
      {trailingButton}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    borderRadius: radii.control,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  singleLineFrame: { flexDirection: "row", alignItems: "center" },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.danger },
  leading: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    minHeight: sizes.input - 2 * sizes.hairline,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    fontFamily: typography.bodyMedium.fontFamily,
    fontSize: typography.bodyMedium.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  emptyInput: { fontFamily: typography.body.fontFamily },
  multilineInput: { minHeight: 60, paddingTop: spacing.md, textAlignVertical: "top" },
  suffix: { marginRight: spacing.md },
  multilineSuffix: { alignSelf: "flex-end", marginBottom: spacing.sm },
}));
