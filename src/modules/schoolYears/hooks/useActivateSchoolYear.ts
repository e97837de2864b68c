import { router } from "expo-router";

import { showSaveErrorToast } from "@/components/feedback/showSaveErrorToast";
import { showToast } from "@/components/feedback/toast";
import { useDatabaseWrite } from "@/database/useDatabaseWrite";
import { useToday } from "@/hooks/TodayProvider";
import type { AsyncAction } from "@/hooks/useAsyncAction";

import { activateSchoolYear } from "../data/schoolYearRepository";
import { canOfferPromotion, type SchoolYear } from "../model/schoolYear";

/** Makes a year active, then opens its grade promotion when that is still pending. */
export function useActivateSchoolYear(): AsyncAction<SchoolYear> {
  const today = useToday();

  return useDatabaseWrite(
    (transaction, schoolYear: SchoolYear) => activateSchoolYear(transaction, schoolYear.id),
    {
      onSuccess(_, schoolYear) {
        if (canOfferPromotion(schoolYear, today)) router.navigate("/school-years/promotion");
        else showToast(`${schoolYear.name} is now active`);
      },
      onError: showSaveErrorToast,
    },
  );
}
