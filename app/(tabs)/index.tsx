export { DashboardScreen as default } from "@/modules/dashboard/screens/DashboardScreen";
