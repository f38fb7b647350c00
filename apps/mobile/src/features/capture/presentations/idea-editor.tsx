import { type IdeaType, LENGTH } from '@ideas/contract';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { IdeaMedia } from '@/features/media';
import { Banner, Button, FormField, Screen, Text } from '@/shared/ui';
import { suggestTitle } from '../models/idea-form';
import type { Draft, DraftStore } from '../repositories/draft-store';
import { GroupField } from './group-field';
import { PhotoField } from './photo-field';
import { TypeSwitch } from './type-switch';
import { useEditor } from './use-editor';
import { VoiceField } from './voice-field';

interface IdeaEditorProps {
  start: Draft;
  drafts: DraftStore;
  /** Given when the editor opens on a draft from earlier. */
  onDiscard?: () => void;
}

export function IdeaEditor({ start, drafts, onDiscard }: IdeaEditorProps): ReactElement {
  const { editing } = start;
  const editor = useEditor(start, drafts);
  const { form, media, recorder, mediaProblem, setMediaProblem } = editor;
  const { control, getValues, setValue } = form;
  const [type, groupId] = useWatch({ control, name: ['type', 'groupId'] });
  const isNote = type === 'note';

  function followText(): void {
    const values = getValues();
    if (values.hasOwnTitle) return;
    setValue('title', suggestTitle(values.type, values.text));
    form.clearErrors('title');
  }

  async function changeType(next: IdeaType): Promise<void> {
    await recorder.finish();
    setValue('type', next);
    followText();
    form.clearErrors();
    setMediaProblem(null);
  }

  function mediaField(): ReactNode {
    // Media that is still on its way from another device would collide with a replacement.
    if (editing && !editing.mediaKey && !editing.localFile) return <IdeaMedia idea={editing} />;
    return type === 'photo' ? (
      <PhotoField
        photo={media.photo}
        saved={editing}
        isPreparing={editor.isPreparingPhoto}
        onPick={editor.addPhoto}
        onProblem={setMediaProblem}
      />
    ) : (
      <VoiceField
        recorder={recorder}
        take={media.voice}
        saved={editing}
        onProblem={setMediaProblem}
      />
    );
  }

  return (
    <Screen
      kind="modal"
      title={editing ? 'Edit idea' : 'New idea'}
      onBack={editor.close}
      footer={
        <>
          {editor.hasSaveFailed && (
            <View role="alert">
              <Banner
                tone="danger"
                icon="alert-circle-outline"
                title="Your idea was not saved"
                message="This device may be out of space. Free some and save again."
              />
            </View>
          )}
          <Button label="Save" busy={editor.isSaving} onPress={editor.save} />
        </>
      }
    >
      <View className="gap-4">
        {onDiscard && !recorder.live && (
          <Banner
            icon="time-outline"
            title="Your unsaved draft"
            action={{ label: 'Discard', onPress: onDiscard }}
          />
        )}
        {!editing && <TypeSwitch value={type} onChange={changeType} />}
        {!isNote && (
          <View className="gap-1.5">
            {mediaField()}
            {mediaProblem && (
              <Text role="alert" variant="detail" color="alert">
                {mediaProblem}
              </Text>
            )}
          </View>
        )}
        <FormField
          key={isNote ? 'note' : 'caption'}
          control={control}
          name="text"
          label={isNote ? 'Your idea' : 'Caption'}
          placeholder={isNote ? "What's on your mind?" : 'Optional'}
          limit={isNote ? LENGTH.body.max : LENGTH.caption.max}
          multiline
          autoFocus={isNote}
          onChangeText={followText}
          className={isNote ? 'min-h-48' : 'min-h-20'}
        />
        <FormField
          control={control}
          name="title"
          label="Title"
          placeholder={editing ? undefined : 'Taken from your first words'}
          limit={LENGTH.title.max}
          returnKeyType="done"
          onChangeText={() => setValue('hasOwnTitle', true)}
        />
        <GroupField value={groupId} onChange={(id) => setValue('groupId', id)} />
      </View>
    </Screen>
  );
}
