import { type IdeaType, ideaType } from '@ideas/contract';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { TYPE_ICONS } from '@/features/media';
import { Icon, Text } from '@/shared/ui';
import { TYPE_NAMES } from '../models/idea-form';

interface TypeSwitchProps {
  value: IdeaType;
  onChange: (type: IdeaType) => void;
}

export function TypeSwitch({ value, onChange }: TypeSwitchProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Type" className="flex-row rounded-[14px] bg-well p-1">
      {ideaType.options.map((type) => {
        const isChosen = type === value;
        return (
          <Pressable
            key={type}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(type)}
            className={`min-h-11 flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-[11px] active:opacity-60 ${isChosen ? 'bg-ink' : ''}`}
          >
            <Icon name={TYPE_ICONS[type]} size={18} color={isChosen ? 'card' : 'ink'} />
            <Text variant="label" color={isChosen ? 'card' : 'ink'}>
              {TYPE_NAMES[type]}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
