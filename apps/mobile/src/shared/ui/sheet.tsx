import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useRef,
  useState,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Row, type RowProps } from './row';
import { SheetFrame } from './sheet-frame';
import { Text } from './text';

/** Inside a tall sheet, `List` registers its scroll view here. */
export const SheetScroller = createContext<RefObject<ScrollView | null> | null>(null);

export interface SheetControl {
  open: boolean;
  onClose: () => void;
}

/** `const menu = useSheet()`, then `onPress={menu.show}` and `<Sheet {...menu.control}>`. */
export function useSheet(): { show: () => void; hide: () => void; control: SheetControl } {
  const [open, setOpen] = useState(false);
  const hide = (): void => setOpen(false);
  return { show: () => setOpen(true), hide, control: { open, onClose: hide } };
}

interface SheetProps extends SheetControl {
  title: string;
  /** Nearly full height, for content that brings its own `List` or `PagedList`. */
  tall?: boolean;
  /** Holds `Row`s, which bring their own padding. */
  rows?: boolean;
  footer?: ReactNode;
  onClosed?: () => void;
  children: ReactNode;
}

/** Its content is mounted only while it shows, so each opening starts afresh. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { open, onClose, title, tall = false, rows, footer, onClosed, children } = props;
  const [isShowing, setShowing] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const { bottom } = useSafeAreaInsets();
  if (open && !isShowing) setShowing(true);
  if (!isShowing) return null;

  return (
    <SheetFrame
      open={open}
      title={title}
      tall={tall}
      scroller={scroller}
      onClose={onClose}
      onClosed={() => {
        setShowing(false);
        onClosed?.();
      }}
      header={
        <View className="flex-row items-center gap-2 ps-4 pe-2 pt-3 pb-1">
          <Text variant="section" heading={2} numberOfLines={2} className="flex-1 text-left">
            {title}
          </Text>
          <IconButton icon="close" label="Close" color="soft" onPress={onClose} />
        </View>
      }
      footer={
        footer ? (
          <View className="gap-2 bg-card px-4 pt-2" style={{ paddingBottom: bottom + 16 }}>
            {footer}
          </View>
        ) : undefined
      }
    >
      {tall ? (
        <SheetScroller value={scroller}>
          <View className="flex-1">{children}</View>
        </SheetScroller>
      ) : (
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName={rows ? 'pb-4' : 'gap-4 px-4 pt-1 pb-4'}
        >
          {children}
        </ScrollView>
      )}
    </SheetFrame>
  );
}

export interface MenuItem extends Omit<RowProps, 'trailing' | 'chevron'> {
  onPress: () => void;
}

interface ActionMenuProps extends SheetControl {
  title: string;
  /** False entries are left out. */
  items: (MenuItem | false)[];
}

/** The chosen action runs once the menu has gone, so it may open another sheet or a dialog. */
export function ActionMenu({ items, ...sheet }: ActionMenuProps): ReactElement {
  const chosen = useRef<MenuItem>(null);
  const runChosen = (): void => {
    const item = chosen.current;
    chosen.current = null;
    item?.onPress();
  };
  return (
    <Sheet rows {...sheet} onClosed={runChosen}>
      {items.map(
        (item, place) =>
          item && (
            <Row
              key={place}
              {...item}
              chevron={false}
              onPress={() => {
                chosen.current = item;
                sheet.onClose();
              }}
            />
          ),
      )}
    </Sheet>
  );
}

/** Menu items of which one is chosen. */
export function choicesOf<Id>(
  options: readonly { id: Id; name: string }[],
  chosen: Id,
  choose: (id: Id) => void,
): MenuItem[] {
  return options.map(({ id, name }) => ({
    title: name,
    choice: 'radio',
    checked: id === chosen,
    onPress: () => choose(id),
  }));
}
