import { z } from 'zod/v3';

import { parseJson } from './parseJson';

const SETTINGS_SCHEMA_VERSION = 1;

/** Each field falls back to its own default, so one bad value does not reset the others. */
const settingsSchema = z.object({
  schemaVersion: z.number().int().catch(SETTINGS_SCHEMA_VERSION),
  listSort: z.literal('updated').catch('updated'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  textSize: z.enum(['small', 'medium', 'large', 'extraLarge']).catch('medium'),
  paperSize: z.enum(['letter', 'a4']).catch('letter'),
});

export type Settings = z.infer<typeof settingsSchema>;

export type SettingsChanges = Partial<Omit<Settings, 'schemaVersion'>>;

export type PaperSize = Settings['paperSize'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export function parseSettingsRecord(json: string): Settings {
  return settingsSchema.safeParse(parseJson(json)).data ?? DEFAULT_SETTINGS;
}

export function hasNewerSchemaVersion(settings: Settings): boolean {
  return settings.schemaVersion > SETTINGS_SCHEMA_VERSION;
}
