import { LENGTH, type ReportReason, reportInput, reportReason } from '@ideas/contract';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { api } from '@/shared/infra/api';
import { Button, Failure, Field, Row, Sheet, type SheetControl, Text, toast } from '@/shared/ui';

const REASONS: Record<ReportReason, string> = {
  spam: 'Spam',
  harassment: 'Harassment or bullying',
  inappropriate: 'Inappropriate content',
  illegal: 'Illegal content',
  other: 'Something else',
};

type Target = { ideaId: string } | { commentId: string } | { userId: string };

function nameOf(target: Target): string {
  if ('ideaId' in target) return 'idea';
  return 'commentId' in target ? 'comment' : 'person';
}

/** What was typed stays until it is sent, also when the sheet is closed in between. */
export function ReportSheet({ target, ...sheet }: SheetControl & { target: Target }): ReactElement {
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [note, setNote] = useState('');
  const noteError = reportInput.shape.note.safeParse(note).error?.issues[0]?.message;
  const sending = useMutation({
    meta: { quiet: true },
    mutationFn: () => api.post('/reports', { ...target, reason, note }),
    onSuccess: () => {
      sheet.onClose();
      setReason(null);
      setNote('');
      toast('Report sent. Thank you.');
    },
  });
  return (
    <Sheet
      rows
      {...sheet}
      title={`Report this ${nameOf(target)}`}
      onClosed={sending.reset}
      footer={
        <>
          <Failure error={sending.error} />
          <Button
            label="Send report"
            disabled={!reason || Boolean(noteError)}
            busy={sending.isPending}
            onPress={sending.mutate}
          />
        </>
      }
    >
      <Text color="soft" className="px-4 pb-1">
        It goes to the people who run this service. The person you report is not told.
      </Text>
      <View role="radiogroup" aria-label="Reason">
        {reportReason.options.map((option) => (
          <Row
            key={option}
            title={REASONS[option]}
            choice="radio"
            checked={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      <View className="px-4 pt-2">
        <Field
          label="Details (optional)"
          multiline
          className="min-h-20"
          value={note}
          onChangeText={setNote}
          limit={LENGTH.reportNote.max}
          error={noteError}
        />
      </View>
    </Sheet>
  );
}
