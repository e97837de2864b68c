export { EditLogScreen as default } from "@/modules/logs/screens/EditLogScreen";
