export { StudentDetailScreen as default } from "@/modules/studentOverview/screens/StudentDetailScreen";
