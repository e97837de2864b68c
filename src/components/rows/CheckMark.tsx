import type { ReactElement } from "react";

import { Icon } from "../content/Icon";

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return isChecked ? (
    <Icon name="checkmark-circle" size="large" />
  ) : (
    <Icon name="ellipse-outline" size="large" color="secondaryText" />
  );
}
