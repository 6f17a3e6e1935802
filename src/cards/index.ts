export { parseBackup, serializeBackup, type BackupFailure } from './backup';
export { buildFileName } from './buildFileName';
export {
  buildPdfHtml,
  PAGE_MARGIN_POINTS,
  PAPER_DIMENSIONS,
  type PdfContent,
} from './buildPdfHtml';
export { buildNewCard, type Card, type CardContent } from './card';
export { parseCardRecord, serializeCardRecord } from './cardRecord';
export { computeTargetProgress, type LengthTarget, type TargetProgress } from './lengthTarget';
export {
  MAX_BACKUP_BYTE_COUNT,
  MAX_BACKUP_SIZE_LABEL,
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
} from './limits';
export { parseTargetAmount } from './parseTargetAmount';
export { BACKUP_TITLE_SUFFIX, planBackupMerge, type BackupMergePlan } from './planBackupMerge';
export {
  DEFAULT_SETTINGS,
  hasNewerSchemaVersion,
  parseSettingsRecord,
  type PaperSize,
  type Settings,
  type SettingsChanges,
} from './settings';
export { sortCardsByLastEdit } from './sortCardsByLastEdit';
export {
  deriveTitleFromFileName,
  hasTextExtension,
  MAX_TEXT_FILE_BYTE_COUNT,
  parseTextFile,
} from './textFile';
export { appendTitleSuffix, titleSchema } from './title';
