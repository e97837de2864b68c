import type { ReactNode } from "react";

import { EmptyState } from "../feedback/EmptyState";
import { QueryContent, type QueryState } from "../feedback/QueryContent";
import { goBack } from "../navigation/goBack";
import { StackScreen } from "./StackScreen";

interface QueryScreenProps<Data> {
  title: string;
  /** Shows Close in place of Back, and keeps the form mounted when a reload fails. */
  isForm?: boolean;
  /** Null data means that the record does not exist. */
  query: QueryState<Data | null>;
  /** Completes "This … isn't here". */
  recordName?: string;
  /** Renders the whole screen, including its shell. */
  children: (data: Data) => ReactNode;
}

/** The loading, error and not-found states of a screen whose shell depends on its data. */
export function QueryScreen<Data>({
  title,
  isForm,
  query,
  recordName = "record",
  children,
}: QueryScreenProps<Data>): ReactNode {
  const { data, isError } = query;
  if (data !== undefined && data !== null && (isForm || !isError)) return children(data);

  const isLoading = data === undefined && !isError;
  return (
    <StackScreen title={title} isModal={isForm} isScrollable={!isLoading}>
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon="search"
            title={`This ${recordName} isn't here`}
            message="It may have been deleted."
            action={{ label: "Go back", onPress: goBack }}
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}
