export { GoalsScreen as default } from "@/modules/goals/screens/GoalsScreen";
