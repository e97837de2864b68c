import type { ReactElement } from "react";

import { Icon, type IconName } from "../content/Icon";
import { IconTile } from "../content/IconTile";
import type { Tone } from "../content/tones";
import { Touchable } from "../controls/Touchable";
import { buildRowLabel, RowContent, type RowContentProps } from "./RowContent";

interface RowProps extends Omit<RowContentProps, "titleColor"> {
  /** Shown in a tile, unless leading is set. */
  icon?: IconName;
  tone?: Tone;
  isDisabled?: boolean;
  /** Makes the row a button named "title, subtitle, value". Pass trailing={null} for no chevron. */
  onPress?: () => void;
}

export function Row({ icon, tone, isDisabled, onPress, ...contentProps }: RowProps): ReactElement {
  const content = (
    <RowContent
      titleColor={tone === "danger" ? "danger" : undefined}
      leading={icon && <IconTile icon={icon} tone={tone} />}
      trailing={onPress && <Icon name="chevron-forward" size="small" color="secondaryText" />}
      {...contentProps}
    />
  );
  if (!onPress) return content;

  return (
    <Touchable
      role="button"
      label={buildRowLabel(contentProps)}
      isDisabled={isDisabled}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}
