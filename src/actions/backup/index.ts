export { exportBackup } from './exportBackup';
export { importBackup } from './importBackup';
export { previewBackup } from './previewBackup';
