import { z } from "zod";

import { durationSchema } from "@/lib/duration";
import { localDateSchema } from "@/lib/localDate";
import { MAXIMUM_NAME_LENGTH } from "@/lib/names";
import { weekdaySchema } from "@/lib/weekday";
import { APPEARANCES } from "@/theme/palettes";

const MAXIMUM_PRESET_COUNT = 8;

export const presetMinutesSchema = z
  .array(durationSchema)
  .min(1, "Keep at least one preset.")
  .max(MAXIMUM_PRESET_COUNT, `You can have up to ${MAXIMUM_PRESET_COUNT} presets.`)
  .refine((presets) => new Set(presets).size === presets.length, "You already have that preset.")
  .transform((presets) => [...presets].sort((first, second) => first - second));

export const preferencesSchema = z.object({
  presetMinutes: presetMinutesSchema,
  weekStart: weekdaySchema,
  appearance: z.enum(APPEARANCES),
  schoolName: z.string().max(MAXIMUM_NAME_LENGTH),
  parentName: z.string().max(MAXIMUM_NAME_LENGTH),
  /** When the parent last confirmed that a backup file was saved. */
  lastBackupDate: localDateSchema.nullable(),
  /** The first database change that no confirmed backup holds. */
  firstUnbackedChangeDate: localDateSchema.nullable(),
  backupReminderDismissalDate: localDateSchema.nullable(),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type PreferenceKey = keyof Preferences;

export const PREFERENCE_KEYS: readonly PreferenceKey[] = preferencesSchema.keyof().options;

export const DEFAULT_PREFERENCES: Preferences = {
  presetMinutes: [15, 30, 45, 60, 90],
  weekStart: 1,
  appearance: "system",
  schoolName: "",
  parentName: "",
  lastBackupDate: null,
  firstUnbackedChangeDate: null,
  backupReminderDismissalDate: null,
};
