import dayjs from "dayjs";
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from "react";
import { AppState } from "react-native";

import { getToday, type LocalDate } from "@/lib/localDate";

import { useRequiredContext } from "./useRequiredContext";

const TodayContext = createContext<{ today: LocalDate; refreshToday: () => void } | null>(null);

/** Provides the local date, updated at midnight and on return to the foreground. */
export function TodayProvider({ children }: PropsWithChildren): ReactElement {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    let midnightTimer = setTimeout(updateToday, getMillisecondsUntilMidnight());

    function updateToday(): void {
      setToday(getToday());
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(updateToday, getMillisecondsUntilMidnight());
    }

    const subscription = AppState.addEventListener("change", updateToday);
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, []);

  return (
    <TodayContext value={{ today, refreshToday: () => setToday(getToday()) }}>
      {children}
    </TodayContext>
  );
}

export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, "TodayProvider").today;
}

export function useRefreshToday(): () => void {
  return useRequiredContext(TodayContext, "TodayProvider").refreshToday;
}

function getMillisecondsUntilMidnight(): number {
  return dayjs().add(1, "day").startOf("day").diff();
}
