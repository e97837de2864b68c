export { AboutScreen as default } from "@/modules/settings/screens/AboutScreen";
