import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { makeStyles } from "@/theme/makeStyles";
import { radii, sizes } from "@/theme/tokens";

import { Divider } from "../content/Divider";

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Wraps one item of a virtualized list, so that consecutive items look like a RowGroup. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  segment: {
    borderLeftWidth: sizes.hairline,
    borderRightWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstSegment: {
    borderTopWidth: sizes.hairline,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSegment: {
    borderBottomWidth: sizes.hairline,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
