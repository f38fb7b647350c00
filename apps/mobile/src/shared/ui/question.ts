export interface Question {
  title: string;
  message: string;
  /** The verb on the button that agrees. */
  action: string;
  cancel?: string;
  destructive?: boolean;
}
