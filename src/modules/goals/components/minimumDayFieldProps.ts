/** Props of the ControlledTextField whose text minimumDayHoursSchema reads. */
export const MINIMUM_DAY_FIELD_PROPS = {
  name: "minimumDayHours",
  label: "Hours that make a school day",
  hint: "The same for every student. If blank, any day with a log counts.",
  placeholder: "No minimum",
  suffix: "hours",
  inputMode: "decimal",
} as const;
