import { router } from "expo-router";
import type { ReactElement } from "react";

import { Text } from "@/components/content/Text";
import { Button, type ButtonProps } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { RowGroup } from "@/components/rows/RowGroup";
import { QueryScreen } from "@/components/screens/QueryScreen";
import { StackScreen } from "@/components/screens/StackScreen";

import { SchoolYearRow } from "../components/SchoolYearRow";
import { useSchoolYears } from "../hooks/useSchoolYears";

const TITLE = "School Years & Goals";

const ADD_BUTTON_PROPS: ButtonProps = {
  label: "Add a school year",
  icon: "add",
  onPress: () => router.navigate("/school-years/new"),
};

export function SchoolYearsScreen(): ReactElement {
  const yearsQuery = useSchoolYears();

  return (
    <QueryScreen title={TITLE} query={yearsQuery}>
      {(schoolYears) =>
        schoolYears.length === 0 ? (
          <StackScreen title={TITLE}>
            <EmptyState
              icon="calendar"
              title="No school years yet"
              message="A school year sets the dates for your goals and records."
              action={ADD_BUTTON_PROPS}
            />
          </StackScreen>
        ) : (
          <StackScreen title={TITLE} footer={<Button {...ADD_BUTTON_PROPS} />}>
            <Text variant="secondary">Choose a year to set its goals and days off.</Text>
            <RowGroup>
              {schoolYears.map((schoolYear) => (
                <SchoolYearRow key={schoolYear.id} schoolYear={schoolYear} />
              ))}
            </RowGroup>
          </StackScreen>
        )
      }
    </QueryScreen>
  );
}
