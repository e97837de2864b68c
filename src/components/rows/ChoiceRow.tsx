import type { ReactElement } from "react";

import { Touchable } from "../controls/Touchable";
import { CheckMark } from "./CheckMark";
import { buildRowLabel, RowContent, type RowContentProps } from "./RowContent";

interface ChoiceRowProps extends Omit<RowContentProps, "trailing"> {
  role: "radio" | "checkbox";
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** The check mark is at the left, or at the right when the row has a leading element. */
export function ChoiceRow({
  role,
  isChecked,
  isDisabled,
  onPress,
  leading,
  ...contentProps
}: ChoiceRowProps): ReactElement {
  const checkMark = <CheckMark isChecked={isChecked} />;

  return (
    <Touchable
      role={role}
      label={buildRowLabel(contentProps)}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={onPress}
    >
      <RowContent
        {...contentProps}
        leading={leading ?? checkMark}
        trailing={leading ? checkMark : null}
      />
    </Touchable>
  );
}
