import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/content/Text";
import { Touchable } from "@/components/controls/Touchable";
import { Notice } from "@/components/feedback/Notice";
import { CheckMark } from "@/components/rows/CheckMark";
import { usePreference } from "@/modules/preferences/hooks/usePreferences";
import { useSavePreferences } from "@/modules/preferences/hooks/useSavePreferences";
import { makeStyles } from "@/theme/makeStyles";
import { APPEARANCES } from "@/theme/palettes";
import { radii, spacing } from "@/theme/tokens";

import { APPEARANCE_LABELS } from "../model/appearanceLabels";
import { ThemeThumbnail } from "./ThemeThumbnail";

export function AppearancePicker(): ReactElement {
  const styles = useStyles();
  const selectedAppearance = usePreference("appearance");
  const { savePreferences, errorMessage } = useSavePreferences();

  return (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <View role="radiogroup" style={styles.options}>
        {APPEARANCES.map((appearance) => {
          const isSelected = appearance === selectedAppearance;
          return (
            <Touchable
              key={appearance}
              role="radio"
              label={APPEARANCE_LABELS[appearance]}
              aria-checked={isSelected}
              onPress={() => savePreferences({ appearance })}
              style={styles.option}
            >
              <View style={[styles.frame, isSelected && styles.selectedFrame]}>
                {appearance !== "dark" && <ThemeThumbnail colorScheme="light" />}
                {appearance !== "light" && <ThemeThumbnail colorScheme="dark" />}
              </View>
              <CheckMark isChecked={isSelected} />
              <Text variant="label" color={isSelected ? "primary" : "text"} isCentered isCompact>
                {APPEARANCE_LABELS[appearance]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  options: { flexDirection: "row", gap: spacing.md },
  option: { flex: 1, alignItems: "center", gap: spacing.xs },
  frame: {
    alignSelf: "stretch",
    height: 132,
    flexDirection: "row",
    marginBottom: spacing.xs,
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedFrame: { borderColor: colors.primary },
}));
