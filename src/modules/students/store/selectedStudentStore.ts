import { create } from "zustand";

interface SelectedStudentState {
  /** Null is "All". The student may have been archived or deleted since it was selected. */
  selectedStudentId: string | null;
  selectStudent: (studentId: string | null) => void;
}

/** The dashboard's student chip, which Log Activity uses as its default student. */
export const useSelectedStudentStore = create<SelectedStudentState>((set) => ({
  selectedStudentId: null,
  selectStudent: (selectedStudentId) => set({ selectedStudentId }),
}));
