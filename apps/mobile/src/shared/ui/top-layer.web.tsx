import type { ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';

/** Above sheets and dialogs, which react-native-web puts at 9999. */
export function TopLayer({ children }: { children: ReactNode }): ReactElement {
  return createPortal(
    <div style={{ position: 'fixed', insetInline: 0, top: 0, zIndex: 10_000 }}>{children}</div>,
    document.body,
  );
}
