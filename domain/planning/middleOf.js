import meanBy from 'lodash/meanBy.js';

import { pinOf } from '../geography.js';

const RADIANS = Math.PI / 180;

/** The middle of the physicians who have a pin, also across the 180° meridian. Null if none has. */
export const middleOf = physicians => {
  const pins = physicians.map(pinOf).filter(Boolean);
  if (!pins.length) return null;
  const mean = wave => meanBy(pins, ({ lng }) => wave(lng * RADIANS));
  return { lat: meanBy(pins, 'lat'), lng: Math.atan2(mean(Math.sin), mean(Math.cos)) / RADIANS };
};
