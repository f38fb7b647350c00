import type { Share } from '@ideas/contract';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { match } from 'ts-pattern';
import { FriendSearch } from '@/features/friend/presentations/friend-search';
import { Button, EmptyState, IconTile, List, PersonRow, Row, Text } from '@/shared/ui';
import { type Audience, type AudienceLine, linesOf, narrowed } from '../models/audience';
import { QuickPicks } from './quick-picks';
import type { Sharing } from './use-sharing';

interface AudienceListProps extends Pick<Sharing, 'picked' | 'setPicked'> {
  audience: Audience;
  onRemove: (share: Share) => void;
}

/** Who can see the idea, then the friends who could. */
export function AudienceList({ audience, onRemove, ...picks }: AudienceListProps): ReactElement {
  const { picked, setPicked } = picks;
  const [search, setSearch] = useState('');
  const [showsAll, setShowsAll] = useState(false);
  const listed = useMemo(() => narrowed(audience, search), [audience, search]);
  const lines = useMemo(() => linesOf(listed, showsAll), [listed, showsAll]);

  const renderLine = (line: AudienceLine): ReactElement =>
    match(line)
      .with({ kind: 'heading' }, ({ title }) => (
        <Text variant="label" color="soft" heading={3} className="px-4 pt-2 pb-1">
          {title}
        </Text>
      ))
      .with({ kind: 'recipient' }, ({ share }) => (
        <PersonRow
          person={share.recipient}
          trailing={
            <Button
              compact
              kind="plain-danger"
              label="Remove"
              aria-label={`Remove ${share.recipient.displayName}`}
              onPress={() => onRemove(share)}
            />
          }
        />
      ))
      .with({ kind: 'more' }, ({ count }) => (
        <Row
          leading={<IconTile icon="people-outline" />}
          title={`Show all ${count.toLocaleString('en')}`}
          onPress={() => setShowsAll(true)}
        />
      ))
      .with({ kind: 'friend' }, ({ id, person }) => (
        <PersonRow
          person={person}
          choice="checkbox"
          checked={picked.has(id)}
          onPress={() => setPicked([id], !picked.has(id))}
        />
      ))
      .exhaustive();

  return (
    <>
      <View className="px-4 py-1">
        <FriendSearch value={search} onChange={setSearch} />
      </View>
      {audience.candidates.length > 0 && (
        <QuickPicks {...picks} candidates={audience.candidates} listed={listed.candidates} />
      )}
      <List
        layout="rows"
        items={lines}
        extraData={picked}
        renderItem={renderLine}
        empty={
          <EmptyState icon="search" title="No friends match" message="Try a name or a handle." />
        }
      />
    </>
  );
}
