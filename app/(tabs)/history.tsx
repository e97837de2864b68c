export { HistoryScreen as default } from "@/modules/logs/screens/HistoryScreen";
