import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Logo } from "@/components/content/Logo";
import { Text } from "@/components/content/Text";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { StackScreen } from "@/components/screens/StackScreen";
import { useServices } from "@/services/ServicesContext";
import { spacing } from "@/theme/tokens";

export function AboutScreen(): ReactElement {
  const { appInfo } = useServices();

  return (
    <StackScreen title="About & Privacy">
      {/* Focusable, so that a keyboard can scroll a screen that has no control. */}
      <View accessible tabIndex={0} style={styles.identity}>
        <Logo size={72} />
        <Text variant="title" color="primary" style={styles.name}>
          Hoursprout
        </Text>
        <Text variant="secondary">Version {appInfo.version}</Text>
      </View>
      <RowGroup label="Privacy">
        <Row
          icon="phone-portrait"
          title="Your records stay on this phone"
          subtitle="No account, server, ads or tracking."
        />
        <Row
          icon="share"
          title="You choose what leaves it"
          subtitle="An export, report or backup goes only where you share it. Anyone with the file can read it."
        />
        <Row
          icon="cloud"
          title="Your phone's own backup"
          subtitle="An iPhone's iCloud or computer backup includes these records. Android's cloud backup does not."
        />
      </RowGroup>
      <RowGroup label="Good to know">
        <Row
          icon="shield-checkmark"
          title="Keep a backup somewhere else"
          subtitle="If you delete the app or lose this phone, your records go with it."
        />
        <Row
          icon="school"
          title="Check your state's rules"
          subtitle="Hoursprout adds up what you log. It can't tell you what the law requires."
        />
      </RowGroup>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", paddingVertical: spacing.md },
  name: { marginTop: spacing.sm },
});
