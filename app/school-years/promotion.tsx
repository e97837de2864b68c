export { PromotionScreen as default } from "@/modules/schoolYearTransition/screens/PromotionScreen";
