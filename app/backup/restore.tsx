export { RestoreScreen as default } from "@/modules/backup/screens/RestoreScreen";
