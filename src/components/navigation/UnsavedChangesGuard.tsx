import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useState } from "react";

import { DiscardChangesDialog } from "../overlays/DiscardChangesDialog";

/** While isEnabled, asks before any navigation removes the current route. */
export function UnsavedChangesGuard({ isEnabled }: { isEnabled: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  if (!blockedAction) return null;
  return (
    <DiscardChangesDialog
      onDiscard={() => discardChanges(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
