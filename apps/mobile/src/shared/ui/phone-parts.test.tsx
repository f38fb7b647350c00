import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import { Alert } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ActionMenu, Button, confirm, useSheet } from '.';

function Menu({ onEdit }) {
  const menu = useSheet();
  return (
    <HeroUINativeProviderRaw config={{ devInfo: { stylingPrinciples: false } }}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 34, left: 0 }}>
        <Button label="More" onPress={menu.show} />
        <ActionMenu {...menu.control} title="Idea" items={[{ title: 'Edit', onPress: onEdit }]} />
      </SafeAreaInsetsContext>
    </HeroUINativeProviderRaw>
  );
}

const finishDismissing = () => fireEvent(screen.UNSAFE_getByType(TrueSheet), 'didDismiss');

test('a menu acts only once its sheet has gone, since iOS presents one thing at a time', () => {
  const onEdit = jest.fn();
  render(<Menu onEdit={onEdit} />);
  fireEvent.press(screen.getByRole('button', { name: 'More' }));
  fireEvent.press(screen.getByRole('button', { name: 'Edit' }));
  expect(onEdit).not.toHaveBeenCalled();
  finishDismissing();
  expect(onEdit).toHaveBeenCalledTimes(1);
});

test('a menu that is swiped away does nothing, and opens again', () => {
  const onEdit = jest.fn();
  render(<Menu onEdit={onEdit} />);
  fireEvent.press(screen.getByRole('button', { name: 'More' }));
  finishDismissing();
  expect(screen.queryByText('Edit')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'More' }));
  expect(screen.getByText('Edit')).toBeTruthy();
  expect(onEdit).not.toHaveBeenCalled();
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])("the platform's dialog answers %s with %s", async (text, agreed) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons.find((b) => b.text === text).onPress(),
    );
  expect(await confirm({ title: 'Delete?', message: 'For good.', action: 'Delete' })).toBe(agreed);
});
