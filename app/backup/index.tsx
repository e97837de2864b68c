export { BackupScreen as default } from "@/modules/backup/screens/BackupScreen";
