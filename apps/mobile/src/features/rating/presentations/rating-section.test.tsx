import { QueryClientProvider } from '@tanstack/react-query';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import { api } from '@/shared/infra/api';
import { OfflineError } from '@/shared/infra/errors';
import { createQueryClient } from '@/shared/infra/query-client';
import { RatingSection } from './rating-section';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('@/features/auth', () => ({ usePlan: () => ({ plan: 'free' }) }));
jest.mock('@/features/comment', () => ({ SuggestionBox: () => null }));
jest.mock('@/features/idea/repositories/idea-cache', () => ({ refreshIdea: jest.fn() }));

function show(status: string) {
  const client = createQueryClient(() => {});
  client.setDefaultOptions({ mutations: { gcTime: Number.POSITIVE_INFINITY } });
  const idea = {
    id: 'idea',
    author: { displayName: 'Ada' },
    share: { status },
    myRating: 2,
    ratingAvg: 2,
    ratingCount: 1,
  };
  render(
    <QueryClientProvider client={client}>
      <HeroUINativeProviderRaw config={{ devInfo: { stylingPrinciples: false } }}>
        <RatingSection idea={idea as never} />
      </HeroUINativeProviderRaw>
    </QueryClientProvider>,
  );
}

configure({ asyncUtilTimeout: 20_000 });

test('a tap is felt, is announced as chosen at once, and rolls back when it fails', async () => {
  let fail = (_error: Error) => {};
  const put = jest.spyOn(api, 'put').mockReturnValue(
    new Promise((_resolve, reject) => {
      fail = reject;
    }),
  );
  show('active');
  fireEvent.press(screen.getByRole('radio', { name: '5 stars, Superb' }));
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  await screen.findByRole('radio', { name: '5 stars, Superb', checked: true });
  await waitFor(() => expect(put).toHaveBeenCalledWith('/ideas/idea/rating', { stars: 5 }));

  fail(new OfflineError());
  await screen.findByRole('radio', { name: '2 stars, Okay', checked: true });
});

test('all five stars are off while the share is paused', () => {
  show('paused');
  expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(5);
});
