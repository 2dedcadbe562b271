import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { TextField } from './text-field';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'maxLength'> {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={props.label}
      autoCorrect={false}
      clearButtonMode="always"
      returnKeyType="search"
    />
  );
}
