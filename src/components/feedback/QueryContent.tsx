import type { ReactNode } from "react";

import { EmptyState } from "./EmptyState";
import { LoadingState } from "./LoadingState";

/** The part of a React Query result that selects between loading, error and content. */
export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** A failed reload shows the error too, because the cached totals may be out of date. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="warning"
        title="Couldn't load this"
        message="Nothing was changed. Please try again."
        action={{ label: "Try again", onPress: () => void query.refetch() }}
      />
    );
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}
