/* A thin track, filled up to the thumb, in a box that is tall enough for a finger. */

.replay-slider {
  appearance: none;
  width: 100%;
  margin: 0;
  background: linear-gradient(90deg, currentColor var(--done), var(--rest) 0) center / 100% 4px
    no-repeat;
  cursor: pointer;
}

.replay-slider::-webkit-slider-thumb {
  appearance: none;
  width: 14px;
  height: 14px;
  border-radius: 50%;
  background: currentColor;
}

.replay-slider::-moz-range-thumb {
  border: 0;
  background: currentColor;
}

.replay-slider:focus-visible {
  border-radius: 8px;
  outline: 2px solid currentColor;
}
