export { LogActivityScreen as default } from "@/modules/logs/screens/LogActivityScreen";
