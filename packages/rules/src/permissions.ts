import type { Idea, Plan, ProblemCode, SharedIdea } from '@ideas/contract';
import { hasPro } from './plan';

/** How someone who can see an idea stands to it. Without the owner's Pro, its shares are paused. */
export interface Standing {
  role: 'owner' | 'recipient';
  ownerHasPro: boolean;
}

type Verdict = ProblemCode | null;
type Verdicts = readonly [proOwner: Verdict, freeOwner: Verdict, active: Verdict, paused: Verdict];

const VERDICTS = {
  read: [null, null, null, null],
  /** Edit, heart, move, archive, upload, delete, and list or remove recipients. */
  manage: [null, null, 'OWNER_ONLY', 'OWNER_ONLY'],
  share: [null, 'PRO_REQUIRED', 'OWNER_ONLY', 'OWNER_ONLY'],
  seeRatingDetails: [null, 'PRO_REQUIRED', 'OWNER_ONLY', 'OWNER_ONLY'],
  seeOthersComments: [null, 'PRO_REQUIRED', null, null],
  comment: [null, 'PRO_REQUIRED', null, 'SHARE_PAUSED'],
  rate: ['OWN_IDEA', 'OWN_IDEA', null, 'SHARE_PAUSED'],
  /** Mark as opened, file in a group, leave and report. */
  receive: ['OWN_IDEA', 'OWN_IDEA', null, null],
} as const satisfies Record<string, Verdicts>;

export type IdeaAction = keyof typeof VERDICTS;

/** Why the action is refused, or null when it is allowed. */
export function refusalOf(action: IdeaAction, { role, ownerHasPro }: Standing): Verdict {
  const [proOwner, freeOwner, active, paused] = VERDICTS[action];
  if (role === 'owner') return ownerHasPro ? proOwner : freeOwner;
  return ownerHasPro ? active : paused;
}

export function may(action: IdeaAction, standing: Standing): boolean {
  return refusalOf(action, standing) === null;
}

export function isShared(idea: Idea): idea is SharedIdea {
  return 'share' in idea;
}

export function standingTo(idea: Idea, viewerPlan: Plan): Standing {
  return isShared(idea)
    ? { role: 'recipient', ownerHasPro: idea.share.status === 'active' }
    : { role: 'owner', ownerHasPro: hasPro(viewerPlan) };
}
