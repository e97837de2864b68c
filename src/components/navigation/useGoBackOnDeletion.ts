import { useEffect, useState } from "react";

import { goBack } from "./goBack";

interface DeletionState {
  /** While true, the screen must not render its form. */
  isDeleted: boolean;
  markDeleted: () => void;
}

/** Navigates after the form has unmounted, so that its unsaved-changes guard cannot block it. */
export function useGoBackOnDeletion(): DeletionState {
  const [isDeleted, setIsDeleted] = useState(false);

  useEffect(() => {
    if (isDeleted) goBack();
  }, [isDeleted]);

  return { isDeleted, markDeleted: () => setIsDeleted(true) };
}
