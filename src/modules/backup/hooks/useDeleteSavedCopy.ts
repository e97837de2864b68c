import { useQueryClient } from "@tanstack/react-query";

import { type AsyncAction, useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/services/ServicesContext";

import { SAVED_COPIES_QUERY_KEY } from "./useSavedCopies";

export function useDeleteSavedCopy(fileName: string, onDeleted: () => void): AsyncAction {
  const { files } = useServices();
  const queryClient = useQueryClient();

  return useAsyncAction(() => files.deleteFile(fileName), {
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: SAVED_COPIES_QUERY_KEY });
      onDeleted();
    },
  });
}
