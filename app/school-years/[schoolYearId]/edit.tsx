export { EditSchoolYearScreen as default } from "@/modules/schoolYearOverview/screens/EditSchoolYearScreen";
