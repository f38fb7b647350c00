/** Every refusal of the API: its HTTP status and the message that the app shows. */
export const PROBLEMS = {
  INVALID: [400, 'That request is not valid.'],
  WRONG_CODE: [400, 'That code is wrong or has expired.'],
  MEDIA_EMPTY: [400, 'The file is empty. Record or pick it again.'],
  VOICE_TOO_LONG: [400, 'A recording can be at most 5 minutes long.'],
  SIGNED_OUT: [401, 'Sign in to continue.'],
  ACCOUNT_DELETED: [401, 'This account has been deleted.'],
  WRONG_PASSWORD: [403, 'That password is not right.'],
  PROFILE_REQUIRED: [403, 'Choose a name and a handle first.'],
  GROUP_LIMIT: [403, 'The free plan includes 3 groups. Upgrade to create more.'],
  PRO_REQUIRED: [403, 'This needs Pro.'],
  SHARE_PAUSED: [403, 'Sharing of this idea is paused.'],
  NOT_FRIENDS: [403, 'Ideas can be shared only with friends.'],
  OWN_IDEA: [403, 'This is your own idea.'],
  OWNER_ONLY: [403, "Only the idea's author can do that."],
  NOT_YOUR_REQUEST: [403, 'Only an open request that was sent to you can be answered.'],
  AUTHOR_ONLY: [403, 'Only the person who wrote a comment can delete it.'],
  DELETION_PENDING: [403, 'This account is about to be deleted.'],
  PURCHASE_REFUSED: [403, 'The store did not confirm this purchase.'],
  NOT_FOUND: [404, 'This is no longer available.'],
  NO_SUCH_PERSON: [404, 'No one has that handle or invite code. Check the spelling.'],
  HANDLE_TAKEN: [409, 'That handle is taken.'],
  EMAIL_TAKEN: [409, 'An account with that address exists already.'],
  GROUP_NAME_TAKEN: [409, 'You have a group with that name already.'],
  ID_TAKEN: [409, 'That id is in use.'],
  EDIT_CONFLICT: [409, 'This idea was changed on another device.'],
  IDEA_DELETED: [409, 'This idea has been deleted.'],
  IDEA_NOT_SYNCED: [409, 'This idea can be shared once its upload has finished.'],
  BLOCKED: [409, 'You have blocked this person. Unblock them first.'],
  PURCHASE_TAKEN: [409, 'This subscription belongs to another account.'],
  PURCHASE_PENDING: [409, 'The store is still waiting for the payment.'],
  NO_DELETION_PENDING: [409, 'This account is not waiting to be deleted.'],
  ERASURE_STARTED: [409, 'This account is being erased and can no longer be kept.'],
  TOO_LARGE: [413, 'That is too large.'],
  WRONG_MEDIA: [415, 'A photo must be a JPEG, and a recording AAC in MP4.'],
  BAD_RANGE: [416, 'That range lies outside the file.'],
  TOO_FAST: [429, 'Too many attempts. Wait a little and try again.'],
  INTERNAL: [500, 'Something went wrong on our side. Try again.'],
  UNAVAILABLE: [503, 'The service is unavailable right now. Try again in a moment.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ProblemCode = keyof typeof PROBLEMS;

export interface ProblemBody {
  code: ProblemCode;
  message: string;
  /** With `ACCOUNT_DELETED` only. */
  erasesAt?: string;
}
