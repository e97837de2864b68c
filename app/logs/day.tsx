export { LogDayScreen as default } from "@/modules/logs/screens/LogDayScreen";
