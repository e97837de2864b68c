import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";

import { DurationField } from "@/components/forms/DurationField";
import { SwitchField } from "@/components/forms/SwitchField";
import { omitArchived } from "@/lib/omitArchived";
import { usePreference } from "@/modules/preferences/hooks/usePreferences";
import { findYearContaining } from "@/modules/schoolYears/model/schoolYear";
import { SubjectField } from "@/modules/subjects/components/SubjectField";

import type { ActivityLog } from "../model/activityLog";
import { OUTSIDE_YEARS_HINT } from "../model/logDate";
import type { LogFormOutput, LogFormValues } from "../model/logForm";
import type { LogOptions } from "../model/logOptions";
import { LogDateField } from "./LogDateField";
import { NoteField } from "./NoteField";
import { StudentsField } from "./StudentsField";

interface LogFieldsProps {
  control: Control<LogFormValues, unknown, LogFormOutput>;
  options: LogOptions;
  /** Limits the form to one student, and keeps this log's archived student or subject on offer. */
  editedLog?: ActivityLog;
}

/** The fields that Log Activity and Edit Log share. */
export function LogFields({ control, options, editedLog }: LogFieldsProps): ReactElement {
  const presetMinutes = usePreference("presetMinutes");
  const students = useController({ control, name: "studentIds" });
  const subject = useController({ control, name: "subjectId" });
  const duration = useController({ control, name: "durationMinutes" });
  const date = useController({ control, name: "date" });
  const note = useController({ control, name: "note" });
  const away = useController({ control, name: "isAway" });
  const isInSchoolYear = findYearContaining(options.schoolYears, date.field.value) !== null;

  return (
    <>
      <StudentsField
        students={omitArchived(options.students, editedLog?.studentId)}
        studentIds={students.field.value}
        isMultiSelect={!editedLog}
        errorMessage={students.fieldState.error?.message}
        onChange={students.field.onChange}
      />
      <SubjectField
        subjects={omitArchived(options.subjects, editedLog?.subjectId)}
        subjectId={subject.field.value}
        errorMessage={subject.fieldState.error?.message}
        onChange={subject.field.onChange}
      />
      <DurationField
        valueMinutes={duration.field.value}
        presetMinutes={presetMinutes}
        errorMessage={duration.fieldState.error?.message}
        onChange={duration.field.onChange}
      />
      <LogDateField
        value={date.field.value}
        hint={isInSchoolYear ? undefined : OUTSIDE_YEARS_HINT}
        errorMessage={date.fieldState.error?.message}
        onChange={date.field.onChange}
      />
      <NoteField
        value={note.field.value}
        errorMessage={note.fieldState.error?.message}
        onChangeText={note.field.onChange}
      />
      <SwitchField label="Away from home" value={away.field.value} onChange={away.field.onChange} />
    </>
  );
}
