import { type ReactElement, useEffect } from 'react';
import { Modal, View } from 'react-native';
import type { SheetFrameProps } from './sheet-frame.types';

export function SheetFrame(props: SheetFrameProps): ReactElement {
  const { open, title, tall, header, footer, onClose, onClosed, children } = props;
  useEffect(() => {
    if (!open) onClosed();
  }, [open, onClosed]);
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View className="flex-1 items-center justify-end">
        <View
          className="absolute inset-0 bg-black/50"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          className={`max-h-[92%] w-full max-w-[560px] rounded-t-3xl bg-card ${tall ? 'h-[92%]' : ''}`}
        >
          {header}
          {children}
          {footer}
        </View>
      </View>
    </Modal>
  );
}
