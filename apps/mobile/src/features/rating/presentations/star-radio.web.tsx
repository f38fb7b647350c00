import type { ReactElement } from 'react';
import type { StarRadioProps } from './star-radio.types';

/** The browser's own radio lies unseen over the star, and brings Tab, Space and the arrow keys. */
export function StarRadio(props: StarRadioProps): ReactElement {
  const { group, label, checked, disabled, onChoose, children } = props;
  return (
    <div className="relative min-w-0 flex-1 rounded-[14px] outline-amber has-focus-visible:outline-2">
      <input
        type="radio"
        name={group}
        aria-label={label}
        checked={checked}
        disabled={disabled}
        // A quick key can land on a radio that still shows as checked, which fires no change.
        readOnly
        onClick={onChoose}
        className="peer absolute inset-0 z-10 m-0 size-full opacity-0 enabled:cursor-pointer"
      />
      <div aria-hidden className="transition-transform peer-enabled:peer-active:scale-90">
        {children}
      </div>
    </div>
  );
}
