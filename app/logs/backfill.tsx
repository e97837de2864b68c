export { BackfillScreen as default } from "@/modules/logs/screens/BackfillScreen";
