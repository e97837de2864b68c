import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/controls/Button";
import { QueryScreen } from "@/components/screens/QueryScreen";
import { StackScreen } from "@/components/screens/StackScreen";

import { SubjectGroupList } from "../components/SubjectGroupList";
import { useSubjectGroups } from "../hooks/useSubjectGroups";

const TITLE = "Subjects & Types";

export function SubjectsScreen(): ReactElement {
  const groupsQuery = useSubjectGroups();

  return (
    <QueryScreen title={TITLE} query={groupsQuery}>
      {(groups) => (
        <StackScreen
          title={TITLE}
          footer={
            groups.length > 0 && (
              <Button
                label="Add subject"
                icon="add"
                onPress={() => router.navigate("/subjects/new")}
              />
            )
          }
        >
          <SubjectGroupList groups={groups} />
        </StackScreen>
      )}
    </QueryScreen>
  );
}
