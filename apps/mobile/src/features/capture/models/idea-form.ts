import { type IdeaType, ideaBody, ideaCaption, ideaTitle, ideaType } from '@ideas/contract';
import dayjs from 'dayjs';
import { z } from 'zod';
import type { LocalIdea } from '@/features/sync';

const TITLE_WORDS = 8;
const TITLE_LENGTH = 50;

export const TYPE_NAMES: Record<IdeaType, string> = {
  note: 'Note',
  photo: 'Photo',
  voice: 'Voice',
};

/** One text serves as note or caption, so that changing the type loses nothing that was typed. */
export const ideaForm = z
  .object({
    type: ideaType,
    title: z.string(),
    /** Until the user types a title, it follows the text. */
    hasOwnTitle: z.boolean(),
    text: z.string(),
    groupId: z.string().nullable(),
  })
  .superRefine(({ type, title, hasOwnTitle, text }, context) => {
    const refuse = (field: string, message: string | undefined): void => {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    };
    if (type === 'note' && !hasOwnTitle && !text.trim()) {
      return refuse('text', 'Write your idea first.');
    }
    const textRule = type === 'note' ? ideaBody : ideaCaption;
    refuse('text', textRule.safeParse(text).error?.issues[0]?.message);
    refuse('title', ideaTitle.safeParse(title).error?.issues[0]?.message);
  });
export type IdeaForm = z.infer<typeof ideaForm>;

/** The first words of the first line, or else the type and the date. */
export function suggestTitle(type: IdeaType, text: string, now = new Date()): string {
  const [firstLine = ''] = text.trim().split(/[\r\n]/, 1);
  const words = firstLine.trim().split(/\s+/, TITLE_WORDS);
  while (words.length > 1 && Array.from(words.join(' ')).length > TITLE_LENGTH) words.pop();
  const opening = Array.from(words.join(' ')).slice(0, TITLE_LENGTH).join('');
  if (opening || type === 'note') return opening;
  return `${TYPE_NAMES[type]}, ${dayjs(now).format('D MMM, HH:mm')}`;
}

export function blankForm(type: IdeaType = 'note', groupId: string | null = null): IdeaForm {
  return { type, title: suggestTitle(type, ''), hasOwnTitle: false, text: '', groupId };
}

export function formOf({ type, title, body, caption, groupId }: LocalIdea): IdeaForm {
  const text = (type === 'note' ? body : caption) ?? '';
  return { type, title, hasOwnTitle: true, text, groupId };
}

type Fields = Pick<LocalIdea, 'title' | 'groupId'> & ({ body: string } | { caption: string });

export function fieldsOf({ type, title, text, groupId }: IdeaForm): Fields {
  return { title, groupId, ...(type === 'note' ? { body: text } : { caption: text }) };
}

/** Whether closing the editor would leave anything behind that is worth a draft. */
export function hasTypedWork(form: IdeaForm, editing: LocalIdea | null): boolean {
  if (!editing) return Boolean(form.text.trim() || (form.hasOwnTitle && form.title.trim()));
  const start = formOf(editing);
  return form.title !== start.title || form.text !== start.text || form.groupId !== start.groupId;
}
