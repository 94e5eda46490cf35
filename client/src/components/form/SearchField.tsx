import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";

import { IconButton } from "../IconButton";
import { TextField, type TextFieldProps } from "./TextField";

interface SearchFieldProps extends TextFieldProps {
  /** Also the field's accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { placeholder, value, onChangeText } = props;
  return (
    <TextField
      {...props}
      isPill
      icon={Search}
      accessibilityLabel={placeholder}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== "" && (
          <IconButton
            icon={X}
            variant="plain"
            accessibilityLabel="Clear search"
            onPress={() => onChangeText("")}
          />
        )
      }
    />
  );
}
