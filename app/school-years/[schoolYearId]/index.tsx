export { SchoolYearDetailScreen as default } from "@/modules/schoolYearOverview/screens/SchoolYearDetailScreen";
