export { useUndoToast } from "@/components/feedback/useUndoToast";
