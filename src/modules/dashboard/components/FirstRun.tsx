import { type Href, router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon, type IconName } from "@/components/content/Icon";
import { IconTile } from "@/components/content/IconTile";
import { Logo } from "@/components/content/Logo";
import { Text } from "@/components/content/Text";
import { Button } from "@/components/controls/Button";
import { Touchable } from "@/components/controls/Touchable";
import { CheckMark } from "@/components/rows/CheckMark";
import { buildRowLabel, RowContent } from "@/components/rows/RowContent";
import { RowGroup } from "@/components/rows/RowGroup";
import { formatShortDate } from "@/lib/dateFormat";
import { formatCount } from "@/lib/numberFormat";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";
import { spacing } from "@/theme/tokens";

import type { Setup } from "../model/dashboard";

const LOGO_SIZES = { standard: 108, compact: 48 };
/** Below this window height, the standard logo pushes the last step behind the tab bar. */
const COMPACT_WINDOW_HEIGHT = 640;

interface SetupStep {
  title: string;
  subtitle: string;
  icon: IconName;
  href: Href;
  isDone: boolean;
}

export function FirstRun({ setup }: { setup: Setup }): ReactElement {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const steps = listSetupSteps(setup);
  const nextStep = steps.find(({ isDone }) => !isDone);

  return (
    <>
      <View style={styles.welcome}>
        <Logo size={isCompact ? LOGO_SIZES.compact : LOGO_SIZES.standard} />
        <View style={styles.welcomeText}>
          <Text role="heading" variant="largeTitle" color="primary" isCentered isCompact>
            Welcome to Hoursprout
          </Text>
          <Text color="secondaryText" isCentered>
            {"Three quick steps and you're ready to log.\nYour records stay on this phone."}
          </Text>
        </View>
      </View>
      <RowGroup>
        {steps.map((step) => (
          <SetupStepRow key={step.title} step={step} />
        ))}
      </RowGroup>
      {nextStep && <Button label="Continue" onPress={() => router.navigate(nextStep.href)} />}
      <View>
        <Button
          label="Restore from a backup"
          variant="text"
          onPress={() => router.navigate("/backup/restore")}
        />
        <Button
          label="Import a spreadsheet"
          variant="text"
          onPress={() => router.navigate("/import")}
        />
      </View>
    </>
  );
}

function SetupStepRow({ step }: { step: SetupStep }): ReactElement {
  const { title, subtitle, icon, href, isDone } = step;

  return (
    <Touchable
      role="button"
      label={buildRowLabel({ title, subtitle, value: isDone ? "done" : undefined })}
      onPress={() => router.navigate(href)}
    >
      <RowContent
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={icon} />}
        trailing={
          isDone ? (
            <CheckMark isChecked />
          ) : (
            <Icon name="chevron-forward" size="small" color="secondaryText" />
          )
        }
      />
    </Touchable>
  );
}

function listSetupSteps({ activeYear, studentCount, subjectCount }: Setup): SetupStep[] {
  return [
    {
      title: "Add a school year",
      subtitle: activeYear ? formatYearSummary(activeYear) : "When it starts and ends",
      icon: "calendar",
      href: activeYear
        ? { pathname: "/school-years/[schoolYearId]/edit", params: { schoolYearId: activeYear.id } }
        : "/school-years/new",
      isDone: activeYear !== null,
    },
    {
      title: "Add a student",
      subtitle: studentCount > 0 ? formatCount(studentCount, "student") : "A name and a grade",
      icon: "person-add",
      href: "/students/new",
      isDone: studentCount > 0,
    },
    {
      title: "Add subjects",
      subtitle:
        subjectCount > 0
          ? formatCount(subjectCount, "subject")
          : "Math, Reading, whatever you teach",
      icon: "library",
      href: "/subjects/new",
      isDone: subjectCount > 0,
    },
  ];
}

/** Example: "2026-27 · Aug 1 – Jun 30". */
function formatYearSummary({ name, startDate, endDate }: SchoolYear): string {
  return `${name} · ${formatShortDate(startDate, startDate)} – ${formatShortDate(endDate, endDate)}`;
}

const styles = StyleSheet.create({
  welcome: { alignItems: "center", gap: spacing.lg, paddingBottom: spacing.md },
  welcomeText: { alignSelf: "stretch", gap: spacing.sm },
});
