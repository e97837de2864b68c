export { AddSchoolYearScreen as default } from "@/modules/schoolYearTransition/screens/AddSchoolYearScreen";
