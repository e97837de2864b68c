import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import { Card } from "../content/Card";
import { Divider } from "../content/Divider";
import { Text } from "../content/Text";

interface RowGroupProps {
  label?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function RowGroup({ label, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {label ? (
        <Text role="heading" variant="label">
          {label}
        </Text>
      ) : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { gap: 0, padding: 0 },
});
