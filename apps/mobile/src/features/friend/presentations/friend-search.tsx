import type { ReactElement } from 'react';
import { Field } from '@/shared/ui';

interface FriendSearchProps {
  value: string;
  onChange: (value: string) => void;
}

export function FriendSearch({ value, onChange }: FriendSearchProps): ReactElement {
  return (
    <Field
      hideLabel
      label="Search friends"
      placeholder="Search friends"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      className="min-h-11 py-2"
      value={value}
      onChangeText={onChange}
    />
  );
}
