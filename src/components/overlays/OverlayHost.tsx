import { PortalProvider } from "@gorhom/portal";
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";

interface OverlayStack {
  /** Open overlays, topmost last. */
  overlayIds: string[];
  setOverlayIds: Dispatch<SetStateAction<string[]>>;
}

export const OverlayStackContext = createContext<OverlayStack | null>(null);

/**
 * Renders the sheets and dialogs of one route above its content. Each route has its own host, so
 * a route that a sheet opens covers that sheet.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);

  return (
    <OverlayStackContext value={{ overlayIds, setOverlayIds }}>
      <PortalProvider>
        <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
