import { dayIn, daysBetween } from '@dayround/domain';
import { useCallback } from 'react';

import { messageStrings } from '../localization';
import { selectCompany } from '../selectors';
import { formatDay, formatFullDay } from '../utilities';
import { useSelected } from './useSelected';
import { useToday } from './useToday';

/** Returns a function from a time to its day: "Today", "Yesterday", or a date. */
export const useDayLabel = () => {
  const today = useToday();
  const { timeZone } = useSelected(selectCompany);
  return useCallback(
    time => {
      const day = dayIn(time, timeZone);
      const format = day.slice(0, 4) === today.slice(0, 4) ? formatDay : formatFullDay;
      return (
        [messageStrings.today, messageStrings.yesterday][daysBetween(day, today)] ?? format(day)
      );
    },
    [today, timeZone]
  );
};
