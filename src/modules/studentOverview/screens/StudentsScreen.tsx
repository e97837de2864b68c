import { router } from "expo-router";
import type { ReactElement } from "react";

import { IconButton } from "@/components/controls/IconButton";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryContent } from "@/components/feedback/QueryContent";
import { TabScreen } from "@/components/screens/TabScreen";

import { StudentList } from "../components/StudentList";
import { useStudentTotals } from "../hooks/useStudentTotals";

export function StudentsScreen(): ReactElement {
  const studentTotalsQuery = useStudentTotals();

  return (
    <TabScreen
      title="Students"
      headerActions={
        <IconButton icon="person-add-outline" label="Add student" onPress={openAddStudent} />
      }
    >
      <QueryContent query={studentTotalsQuery}>
        {(studentTotals) =>
          studentTotals.length === 0 ? (
            <EmptyState
              icon="people"
              title="No students yet."
              message="All it takes is a name and a grade."
              action={{ label: "Add a student", onPress: openAddStudent }}
            />
          ) : (
            <>
              <StudentList
                studentTotals={studentTotals.filter(({ student }) => !student.isArchived)}
              />
              <StudentList
                label="Archived"
                studentTotals={studentTotals.filter(({ student }) => student.isArchived)}
              />
            </>
          )
        }
      </QueryContent>
    </TabScreen>
  );
}

function openAddStudent(): void {
  router.navigate("/students/new");
}
