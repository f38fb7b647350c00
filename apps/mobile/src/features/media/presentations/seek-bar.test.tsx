import { fireEvent, render, screen } from '@testing-library/react-native';
import { SeekBar } from './seek-bar';

test('a touch or a screen reader seeks, within the recording', () => {
  const onSeek = jest.fn();
  render(<SeekBar value={8} max={10} words="0:08 of 0:10" onSeek={onSeek} />);
  const { props } = screen.getByRole('slider', { name: 'Position' });
  fireEvent(screen.getByRole('slider'), 'layout', { nativeEvent: { layout: { width: 200 } } });
  const measured = screen.getByRole('slider').props;

  measured.onResponderGrant({ nativeEvent: { locationX: 50 } });
  measured.onResponderMove({ nativeEvent: { locationX: -30 } });
  props.onAccessibilityAction({ nativeEvent: { actionName: 'increment' } });
  props.onAccessibilityAction({ nativeEvent: { actionName: 'decrement' } });
  expect(onSeek.mock.calls.flat()).toEqual([2.5, 0, 10, 3]);
});
