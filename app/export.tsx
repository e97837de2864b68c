export { ExportScreen as default } from "@/modules/export/screens/ExportScreen";
