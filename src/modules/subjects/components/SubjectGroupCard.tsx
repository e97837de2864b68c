import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/content/Text";
import { IconButton } from "@/components/controls/IconButton";
import { RowGroup } from "@/components/rows/RowGroup";
import { omitArchived } from "@/lib/omitArchived";
import { spacing } from "@/theme/tokens";

import type { SubjectGroup } from "../model/subjectCatalog";
import { formatSubjectCount } from "../model/usage";
import { SubjectRow } from "./SubjectRow";

interface SubjectGroupCardProps {
  group: SubjectGroup;
  onEditType: (group: SubjectGroup) => void;
}

/** A type with its subjects that are not archived. */
export function SubjectGroupCard({ group, onEditType }: SubjectGroupCardProps): ReactElement {
  const { id: typeId, name } = group.subjectType;

  return (
    <RowGroup>
      <View style={styles.header}>
        <View style={styles.text}>
          <Text role="heading" variant="section">
            {name}
          </Text>
          <Text variant="secondary">{formatSubjectCount(group.usage)}</Text>
        </View>
        <IconButton
          icon="pencil"
          label={`Edit type ${name}`}
          variant="plain"
          onPress={() => onEditType(group)}
        />
        <IconButton
          icon="add"
          label={`Add subject to ${name}`}
          variant="tinted"
          onPress={() => router.navigate({ pathname: "/subjects/new", params: { typeId } })}
        />
      </View>
      {omitArchived(group.subjects).map((subject) => (
        <SubjectRow key={subject.id} subject={subject} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1 },
});
