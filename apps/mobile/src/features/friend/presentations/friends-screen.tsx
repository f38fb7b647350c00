import type { Friendship, Person } from '@ideas/contract';
import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { match } from 'ts-pattern';
import { useMe } from '@/features/auth';
import { counted } from '@/shared/lib/wording';
import {
  Card,
  EmptyState,
  IconButton,
  IconTile,
  List,
  Loaded,
  PersonRow,
  Row,
  Screen,
  Text,
  useSheet,
} from '@/shared/ui';
import { type Circle, matcherFor } from '../models/circle';
import { AddFriendSheet } from './add-friend-sheet';
import { FriendSearch } from './friend-search';
import { InviteSheet } from './invite-sheet';
import { PersonMenu } from './person-menu';
import { IncomingRequest, OutgoingRequest } from './request-cards';
import { useCircle } from './use-circle';

/** Fewer people than this fit on a screen, so they need no search. */
const SEARCH_FROM = 8;

type Line =
  | { id: string; part: 'heading'; title: string }
  | { id: string; part: keyof Circle; friendship: Friendship };

function linesOf(circle: Circle, search: string): Line[] {
  const matches = matcherFor(search);
  const section = (part: keyof Circle, title: (count: number) => string): Line[] => {
    const lines = circle[part]
      .filter(({ user }) => matches(user))
      .map((friendship) => ({ id: friendship.id, part, friendship }));
    if (lines.length === 0) return [];
    return [{ id: part, part: 'heading', title: title(lines.length) }, ...lines];
  };
  return [
    ...section('incoming', (count) => counted(count, 'request')),
    ...section('outgoing', () => 'Waiting for an answer'),
    ...section('friends', (count) => counted(count, 'friend')),
  ];
}

function renderLine(line: Line, onMore: (person: Person) => void): ReactElement {
  return match(line)
    .with({ part: 'heading' }, ({ title }) => (
      <Text variant="section" heading={2} className="pt-3.5">
        {title}
      </Text>
    ))
    .with({ part: 'incoming' }, ({ id, friendship }) => (
      <IncomingRequest key={id} request={friendship} onMore={onMore} />
    ))
    .with({ part: 'outgoing' }, ({ id, friendship }) => (
      <OutgoingRequest key={id} request={friendship} />
    ))
    .with({ part: 'friends' }, ({ id, friendship }) => (
      <Card rows>
        <PersonRow person={friendship.user} onPress={() => router.push(`/friend/${id}`)} />
      </Card>
    ))
    .exhaustive();
}

export function FriendsScreen(): ReactElement {
  const circle = useCircle();
  const { inviteCode } = useMe();
  const [search, setSearch] = useState('');
  const [refreshing, setRefreshing] = useState(false);
  const [requester, setRequester] = useState<Person | null>(null);
  const add = useSheet();
  const invite = useSheet();
  const menu = useSheet();
  const lines = useMemo(
    () => (circle.data ? linesOf(circle.data, search) : []),
    [circle.data, search],
  );
  const showMenu = (person: Person): void => {
    setRequester(person);
    menu.show();
  };
  const header = (
    <View className="gap-2.5">
      <Card rows>
        <Row
          leading={<IconTile icon="qr-code-outline" />}
          title="My invite code"
          subtitle={inviteCode}
          onPress={invite.show}
        />
      </Card>
      {(search !== '' || lines.length > SEARCH_FROM) && (
        <FriendSearch value={search} onChange={setSearch} />
      )}
    </View>
  );
  const empty = (
    <EmptyState
      icon="people-outline"
      title={search ? 'No friends match' : 'Ideas get better with friends'}
      message="Add someone by their handle or invite code, or send them yours."
      action={{ label: 'Add a friend', onPress: add.show }}
    />
  );
  return (
    <Screen
      kind="tab"
      title="Friends"
      scroll={false}
      actions={<IconButton icon="person-add-outline" label="Add friend" onPress={add.show} />}
    >
      <List
        items={lines}
        header={header}
        empty={<Loaded query={circle}>{() => empty}</Loaded>}
        renderItem={(line) => renderLine(line, showMenu)}
        refreshing={refreshing}
        onRefresh={() => {
          setRefreshing(true);
          void circle.refetch().finally(() => setRefreshing(false));
        }}
      />
      <AddFriendSheet {...add.control} />
      <InviteSheet {...invite.control} />
      {requester && <PersonMenu {...menu.control} person={requester} />}
    </Screen>
  );
}
