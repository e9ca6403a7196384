export { BackupScreen } from './backup-screen';
