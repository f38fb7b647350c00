import type { ReactElement, ReactNode, RefObject } from 'react';
import type { ScrollView } from 'react-native';

export interface SheetFrameProps {
  open: boolean;
  title: string;
  tall: boolean;
  header: ReactElement;
  footer?: ReactElement;
  /** The list or scroll view inside, which a phone's sheet must know to share drags with it. */
  scroller: RefObject<ScrollView | null>;
  /** The user asks to close it. */
  onClose: () => void;
  /** It has left the screen. */
  onClosed: () => void;
  children: ReactNode;
}
