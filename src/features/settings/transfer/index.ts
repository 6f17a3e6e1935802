export { backUpCards } from './backUpCards';
export { importTextFiles } from './importTextFiles';
export { restoreBackup } from './restoreBackup';
export type { TransferReport } from './transferReport';
