import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { type UseFormReturn, useForm } from 'react-hook-form';
import { ownIdeas } from '@/features/sync';
import type { NewMedia } from '@/features/sync/services/own-ideas';
import { confirm, goBack, toast } from '@/shared/ui';
import { preparePhoto } from '../infra/prepare-photo';
import { fieldsOf, hasTypedWork, type IdeaForm, ideaForm } from '../models/idea-form';
import {
  type Draft,
  type DraftStore,
  MEDIA_TYPES,
  type MediaByType,
  type MediaType,
} from '../repositories/draft-store';
import { NOT_A_PHOTO } from './photo-field';
import { type Recorder, useRecorder } from './use-recorder';

const NOUNS = { photo: 'photo', voice: 'recording' } as const;
const MISSING = { photo: 'Take or pick a photo first.', voice: 'Record your idea first.' } as const;

interface Editor {
  form: UseFormReturn<IdeaForm>;
  media: MediaByType;
  recorder: Recorder;
  isPreparingPhoto: boolean;
  mediaProblem: string | null;
  setMediaProblem(message: string | null): void;
  hasSaveFailed: boolean;
  isSaving: boolean;
  addPhoto(uri: string, mayBeTransparent: boolean): void;
  save(): Promise<void>;
  close(): Promise<void>;
}

/** The editor's state. Every change goes to the draft at once, so closing the app loses nothing. */
export function useEditor(start: Draft, drafts: DraftStore): Editor {
  const { editing } = start;
  const form = useForm<IdeaForm>({ resolver: zodResolver(ideaForm), defaultValues: start.form });
  const [media, setMedia] = useState(start.media);
  const [mediaProblem, setMediaProblem] = useState<string | null>(null);
  const [isPreparingPhoto, setPreparingPhoto] = useState(false);
  const [hasSaveFailed, setSaveFailed] = useState(false);
  const [isSaving, setSaving] = useState(false);
  // What callbacks need after waiting, when a render's own values have gone stale.
  const latest = useRef({ media, photoWork: Promise.resolve(), isSaved: false }).current;

  function keepText(): Promise<boolean> {
    return drafts.saveText({ form: form.getValues(), editing }).then(
      () => true,
      () => false,
    );
  }

  useEffect(() =>
    form.subscribe({
      formState: { values: true },
      callback: () => {
        if (!latest.isSaved) void keepText();
      },
    }),
  );

  async function addMedia(type: MediaType, captured: NewMedia): Promise<void> {
    void keepText();
    const uri = await drafts.saveMedia(type, captured).catch(() => null);
    latest.media = { ...latest.media, [type]: { ...captured, uri } };
    setMedia(latest.media);
    setMediaProblem(uri ? null : 'This device has no room for a draft. Free some space and save.');
  }

  const recorder = useRecorder(async (take) => {
    if (take) await addMedia('voice', take);
    else setMediaProblem('Nothing was recorded. Try again, and speak for a second or more.');
  });

  function addPhoto(uri: string, mayBeTransparent: boolean): void {
    setPreparingPhoto(true);
    latest.photoWork = preparePhoto(uri, mayBeTransparent)
      .then((bytes) => addMedia('photo', { bytes, durationSec: null }))
      .catch(() => setMediaProblem(NOT_A_PHOTO))
      .finally(() => setPreparingPhoto(false));
  }

  async function store(values: IdeaForm): Promise<void> {
    const { type } = values;
    const captured = type === 'note' ? null : latest.media[type];
    if (type !== 'note' && !captured && !editing) return setMediaProblem(MISSING[type]);
    for (const other of MEDIA_TYPES.filter((kind) => kind !== type && latest.media[kind])) {
      const title = `Save without the ${NOUNS[other]}?`;
      const message = `An idea has one type, so the ${NOUNS[other]} will be discarded.`;
      if (!(await confirm({ title, message, action: 'Save without it' }))) return;
    }

    const content = { ...fieldsOf(values), media: captured };
    const id = await (editing
      ? ownIdeas.edit(editing, content)
      : ownIdeas.create({ type, ...content }));
    latest.isSaved = true;
    drafts.clear().catch(() => undefined);
    if (id === editing?.id) return goBack();
    if (editing) toast('The original was deleted on another device, so this is a new idea.');
    router.replace(`/idea/${id}`);
  }

  async function save(): Promise<void> {
    if (latest.isSaved || isSaving) return;
    setSaving(true);
    setSaveFailed(false);
    await Promise.all([recorder.finish(), latest.photoWork]);
    await form
      .handleSubmit(store)()
      .catch(() => setSaveFailed(true));
    if (!latest.isSaved) setSaving(false);
  }

  async function mayLeave(): Promise<boolean> {
    const captures = MEDIA_TYPES.flatMap((type) => latest.media[type] ?? []);
    if (captures.length === 0 && !hasTypedWork(form.getValues(), editing)) return true;
    if ((await keepText()) && captures.every(({ uri }) => uri)) {
      toast('Kept as a draft');
      return true;
    }
    return confirm({
      title: 'Close without saving?',
      message: 'This device has no room for a draft, so your changes will be lost.',
      action: 'Close anyway',
      destructive: true,
    });
  }

  async function close(): Promise<void> {
    if (isSaving) return;
    await Promise.all([recorder.finish(), latest.photoWork]);
    if (await mayLeave()) goBack();
  }

  return {
    form,
    media,
    recorder,
    isPreparingPhoto,
    mediaProblem,
    setMediaProblem,
    hasSaveFailed,
    isSaving,
    addPhoto,
    save,
    close,
  };
}
