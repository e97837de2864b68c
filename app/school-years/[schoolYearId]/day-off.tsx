export { DayOffScreen as default } from "@/modules/schoolYearOverview/screens/DayOffScreen";
