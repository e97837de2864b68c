export { WeeklyScheduleScreen as default } from "@/modules/schedules/screens/WeeklyScheduleScreen";
