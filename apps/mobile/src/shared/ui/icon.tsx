import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { type Color, useColor } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Decoration: the text or control beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'ink' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useColor(color)} />;
}
