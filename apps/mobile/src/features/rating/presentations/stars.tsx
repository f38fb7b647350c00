import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import { Icon, type IconName, Text } from '@/shared/ui';
import { meaningOf, STARS, spokenStars } from '../models/stars';
import { StarRadio } from './star-radio';

function iconOf(place: number, value: number): IconName {
  const filled = value - (place - 1);
  if (filled >= 0.75) return 'star';
  return filled >= 0.25 ? 'star-half' : 'star-outline';
}

/** Five small stars, filled to the nearest half. */
export function StarRow({ value, label }: { value: number; label: string }): ReactElement {
  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-0.5">
      {STARS.map((place) => (
        <Icon key={place} name={iconOf(place, value)} size={15} color="star" />
      ))}
    </View>
  );
}

interface StarPickerProps {
  value: number | null;
  disabled: boolean;
  onChange: (stars: number) => void;
}

export function StarPicker({ value, disabled, onChange }: StarPickerProps): ReactElement {
  const group = useId();
  return (
    <View role="radiogroup" aria-label="Your rating" className="flex-row">
      {STARS.map((stars) => {
        const isLit = stars <= (value ?? 0);
        const isChosen = stars === value;
        return (
          <StarRadio
            key={stars}
            group={group}
            label={spokenStars(stars)}
            checked={isChosen}
            disabled={disabled}
            onChoose={() => onChange(stars)}
          >
            <View className="items-center gap-1 py-1.5">
              <View className={disabled ? 'opacity-50' : undefined}>
                <Icon
                  name={isLit ? 'star' : 'star-outline'}
                  size={40}
                  color={disabled ? 'edge' : 'star'}
                />
              </View>
              <Text
                variant="detail"
                color={isChosen ? 'ink' : 'soft'}
                numberOfLines={1}
                adjustsFontSizeToFit
                className={isChosen ? 'font-bold' : undefined}
              >
                {meaningOf(stars)}
              </Text>
            </View>
          </StarRadio>
        );
      })}
    </View>
  );
}
