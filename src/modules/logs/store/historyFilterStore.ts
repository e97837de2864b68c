import { create } from "zustand";

import { EMPTY_FILTERS, type HistoryFilters } from "../model/historyFilters";

interface HistoryFilterState {
  /** A student, subject or type may have been deleted since it was chosen. */
  filters: HistoryFilters;
  updateFilters: (changes: Partial<HistoryFilters>) => void;
}

export const useHistoryFilterStore = create<HistoryFilterState>((set) => ({
  filters: EMPTY_FILTERS,
  updateFilters: (changes) => set(({ filters }) => ({ filters: { ...filters, ...changes } })),
}));
