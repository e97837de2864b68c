export { AddSubjectScreen as default } from "@/modules/subjects/screens/AddSubjectScreen";
