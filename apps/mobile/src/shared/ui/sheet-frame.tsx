import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { type ReactElement, useEffect, useRef } from 'react';
import type { SheetFrameProps } from './sheet-frame.types';
import { useColor } from './theme';

/** The platform's own sheet. It presents itself when mounted. */
export function SheetFrame(props: SheetFrameProps): ReactElement {
  const { open, title, tall, header, footer, scroller, onClose, onClosed, children } = props;
  const sheet = useRef<TrueSheet>(null);
  useEffect(() => {
    if (!open) void sheet.current?.dismiss();
  }, [open]);
  return (
    <TrueSheet
      ref={sheet}
      initialDetentIndex={0}
      detents={[tall ? 0.92 : 'auto']}
      cornerRadius={24}
      backgroundColor={useColor('card')}
      accessibilityOptions={{ paneTitle: title }}
      header={header}
      footer={footer}
      scrollableRef={scroller}
      style={tall && { flex: 1 }}
      onDidDismiss={() => {
        if (open) onClose();
        onClosed();
      }}
    >
      {children}
    </TrueSheet>
  );
}
