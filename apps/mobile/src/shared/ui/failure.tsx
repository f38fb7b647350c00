import type { ReactElement } from 'react';
import { View } from 'react-native';
import { messageOf } from '../infra/errors';
import { Banner } from './banner';

/** A failed action inside a sheet. On a phone, a toast would lie behind the sheet. */
export function Failure({ error }: { error: Error | null }): ReactElement | null {
  if (!error) return null;
  return (
    <View role="alert">
      <Banner tone="danger" icon="alert-circle-outline" title={messageOf(error)} />
    </View>
  );
}
