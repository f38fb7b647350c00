import type { ReactNode } from 'react';

export interface StarRadioProps {
  /** The same for the five radios of one idea. */
  group: string;
  label: string;
  checked: boolean;
  disabled: boolean;
  onChoose: () => void;
  children: ReactNode;
}
