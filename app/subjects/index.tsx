export { SubjectsScreen as default } from "@/modules/subjects/screens/SubjectsScreen";
