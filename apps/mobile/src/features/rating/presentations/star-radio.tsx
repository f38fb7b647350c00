import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { StarRadioProps } from './star-radio.types';

export function StarRadio(props: StarRadioProps): ReactElement {
  const { label, checked, disabled, onChoose, children } = props;
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChoose()}
      className="flex-1 active:scale-90"
    >
      {children}
    </Pressable>
  );
}
