import type { ReactElement } from "react";

import { EmptyState } from "@/components/feedback/EmptyState";
import { goBack } from "@/components/navigation/goBack";
import { QueryScreen } from "@/components/screens/QueryScreen";
import { StackScreen } from "@/components/screens/StackScreen";

import { PromotionForm } from "../components/PromotionForm";
import { usePendingPromotion } from "../hooks/usePendingPromotion";

const TITLE = "Move Up a Grade";

export function PromotionScreen(): ReactElement {
  const promotionQuery = usePendingPromotion();

  if (promotionQuery.data === null) {
    return (
      <StackScreen title={TITLE} isModal>
        <EmptyState
          icon="school"
          title="Grades are up to date"
          message="You can change a student's grade any time from the Students tab."
          action={{ label: "Go back", onPress: goBack }}
        />
      </StackScreen>
    );
  }

  return (
    <QueryScreen title={TITLE} query={promotionQuery} isForm>
      {(promotion) => <PromotionForm title={TITLE} {...promotion} />}
    </QueryScreen>
  );
}
