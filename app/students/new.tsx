export { AddStudentScreen as default } from "@/modules/students/screens/AddStudentScreen";
