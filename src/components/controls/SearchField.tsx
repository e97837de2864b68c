import type { ReactElement } from "react";

import { Icon } from "../content/Icon";
import { Input } from "../forms/Input";
import { IconButton } from "./IconButton";

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  return (
    <Input
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" color="secondaryText" />}
      trailingButton={
        value !== "" && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            color="secondaryText"
            onPress={() => onChangeText("")}
          />
        )
      }
    />
  );
}
