export { MAX_BACKUP_SIZE_LABEL } from '@/cards';

export { backUpCards } from './backUpCards';
export { importTextFiles } from './importTextFiles';
export { restoreBackup } from './restoreBackup';
export type { TransferReport } from './transferReport';
