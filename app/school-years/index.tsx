export { SchoolYearsScreen as default } from "@/modules/schoolYearOverview/screens/SchoolYearsScreen";
