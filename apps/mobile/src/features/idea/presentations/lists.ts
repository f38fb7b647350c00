import { TOP } from '@ideas/rules';

/** The lists behind `/list/[view]`, and what each says while it is empty. */
export const LISTS = {
  own: {
    title: 'My ideas',
    icon: 'bulb-outline',
    empty: {
      title: 'Capture your first idea',
      message: 'Tap + to write a note, take a photo or record your voice. It works offline too.',
    },
  },
  hearted: {
    title: 'Hearted',
    icon: 'heart-outline',
    empty: {
      title: 'No hearted ideas',
      message: 'Open one of your ideas and tap the heart. Only you see it.',
    },
  },
  shared: {
    title: 'Shared with me',
    icon: 'people-outline',
    empty: {
      title: 'Nothing shared with you yet',
      message: 'Add friends in the Friends tab. The ideas that they share with you appear here.',
    },
  },
  top: {
    title: 'TOP ideas',
    icon: 'trophy-outline',
    empty: {
      title: 'No TOP ideas yet',
      message: `An idea gets here with at least ${TOP.minCount} ratings that average ${TOP.minAverage} stars or more. Share one of yours, or rate a friend's.`,
    },
  },
  archived: {
    title: 'Archived',
    icon: 'archive-outline',
    empty: {
      title: 'Nothing archived',
      message: "Archive an idea from its menu to put it out of the way. It isn't deleted.",
    },
  },
} as const;

export type ListView = keyof typeof LISTS;
