export { EditStudentScreen as default } from "@/modules/students/screens/EditStudentScreen";
