export { ImportScreen as default } from "@/modules/import/screens/ImportScreen";
