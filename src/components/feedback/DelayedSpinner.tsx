import { type ReactElement, useEffect, useState } from "react";
import { ActivityIndicator, type ActivityIndicatorProps } from "react-native";

/** Most reads and writes finish sooner, and a spinner shown for a few frames looks like a flicker. */
const SPINNER_DELAY_MILLISECONDS = 250;

/** Not for synchronous work, during which its timer cannot fire. */
export function DelayedSpinner(props: ActivityIndicatorProps): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);

  return isVisible ? <ActivityIndicator {...props} /> : null;
}
