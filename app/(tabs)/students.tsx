export { StudentsScreen as default } from "@/modules/studentOverview/screens/StudentsScreen";
