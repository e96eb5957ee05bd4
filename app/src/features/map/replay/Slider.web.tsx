// The replay's slider in a browser: its own range input, which works with the keyboard.

import './slider.css';
import type { CSSProperties } from 'react';
import { TOUCH_SIZE, useColors } from '../../../theme';
import type { SliderProps } from './Slider';

export function Slider({ label, value, valueText, max, onChange }: SliderProps) {
  const colors = useColors();
  const look = {
    height: TOUCH_SIZE,
    color: colors.primary,
    '--rest': colors.primaryContainer,
    '--done': `${(100 * value) / max}%`,
  };
  return (
    <input
      type="range"
      className="replay-slider"
      aria-label={label}
      aria-valuetext={valueText}
      max={max}
      value={value}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={look as CSSProperties}
    />
  );
}
