export { EditSubjectScreen as default } from "@/modules/subjects/screens/EditSubjectScreen";
