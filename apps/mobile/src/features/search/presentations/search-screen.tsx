import { searchQuery } from '@ideas/contract';
import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { IdeaList } from '@/features/idea/presentations/idea-list';
import { EmptyState, Field, Screen } from '@/shared/ui';
import { type Filters, SearchFilters } from './search-filters';

const TYPING_PAUSE_MS = 200;

function useAfterPause(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

export function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const { data: q, error } = searchQuery.shape.q.safeParse(useAfterPause(text));
  const isSearching = !error && (Boolean(q) || Object.values(filters).some(Boolean));
  const clear = (): void => {
    setText('');
    setFilters({});
  };
  return (
    <Screen kind="tab" title="Search" scroll={false}>
      <View className="gap-1 px-4 pt-2">
        <Field
          hideLabel
          label="Search ideas"
          placeholder="Titles, notes and captions"
          value={text}
          onChangeText={setText}
          error={error?.issues[0]?.message}
          inputMode="search"
          enterKeyHint="search"
          clearButtonMode="always"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <SearchFilters filters={filters} onChange={setFilters} />
      </View>
      {isSearching ? (
        <IdeaList
          selection={{ search: { q, ...filters } }}
          empty={
            <EmptyState
              icon="search-outline"
              title="No ideas match"
              message="Try fewer words, or take off a filter."
              action={{ label: 'Clear search', onPress: clear }}
            />
          }
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <EmptyState
            icon="search-outline"
            title="Find any idea"
            message="Type a word or pick a filter, to search your own ideas and those shared with you."
          />
        </ScrollView>
      )}
    </Screen>
  );
}
