export { exportBackup } from '@/actions/exportBackup';
export { importBackup } from '@/actions/importBackup';
export { previewBackup } from '@/actions/previewBackup';
