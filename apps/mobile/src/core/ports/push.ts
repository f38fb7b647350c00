import type { NotificationKind } from '@ideas/contract';

export interface PushMessage {
  kind: NotificationKind;
  ideaId: string;
  text: string;
}

/** Brings notifications to this device. */
export interface Push {
  /** Whether alerts are allowed. It prompts at most once. */
  requestPermission(): Promise<boolean>;
  /** Names the device, not the account. */
  getToken(): Promise<string>;
  onReceive(listener: (message: PushMessage) => void): () => void;
}
