import { create } from "zustand";

interface WeekOffsetState {
  /** The week that the chart shows. Relative to today, so 0 follows the date into a new week. */
  weekOffset: number;
  stepWeek: (weekCount: number) => void;
  resetWeek: () => void;
}

export const useWeekOffsetStore = create<WeekOffsetState>((set) => ({
  weekOffset: 0,
  stepWeek: (weekCount) => set(({ weekOffset }) => ({ weekOffset: weekOffset + weekCount })),
  resetWeek: () => set({ weekOffset: 0 }),
}));
