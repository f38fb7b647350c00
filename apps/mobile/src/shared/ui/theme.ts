import { useCSSVariable } from 'uniwind';

/** The tokens of global.css. In a class name each is `bg-card`, `text-soft` and so on. */
export type Color =
  | 'ground'
  | 'card'
  | 'well'
  | 'hairline'
  | 'edge'
  | 'ink'
  | 'soft'
  | 'marigold'
  | 'on-marigold'
  | 'amber'
  | 'wash'
  | 'star'
  | 'alert'
  | 'on-alert'
  | 'alert-wash'
  | 'good';

/** For the few props that take a colour and no class name. */
export function useColor(color: Color): string {
  return String(useCSSVariable(`--color-${color}`));
}

export const PAGE_MARGIN = 16;
/** Room under a tab's last row, so that the floating button never hides it. */
export const FLOATING_BUTTON_ROOM = 96;
