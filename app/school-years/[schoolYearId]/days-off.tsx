export { DaysOffScreen as default } from "@/modules/schoolYearOverview/screens/DaysOffScreen";
