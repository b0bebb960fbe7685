import { addDays, eachDay, isInCycle, weekdayOf } from '@dayround/domain';
import chunk from 'lodash/chunk';
import clamp from 'lodash/clamp';
import union from 'lodash/union';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { LARGEST_SCALES, TOUCH_SIZE } from '../../globalStyles';
import { useSelected, useToday } from '../../hooks';
import { selectCompany } from '../../selectors';

// The calendar never scrolls, so that a drag can reach it. It leaves the rest to the list, and
// leaves more when the list's text is larger than its own.
const SHARE_OF_SCREEN = 0.32;
const ROOMY_HEIGHT = 600;

/** Whether the screen is so short for its text that the counters have to scroll with the list. */
export const useIsCramped = () => {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOMY_HEIGHT;
};

/**
 * The cycle in pages of as many `weeks` as fit, opening on today's. A week holds the working
 * weekdays, and any other that is today's or has a visit.
 */
export const useCalendarPage = ({ cycle, stopsByDay }) => {
  const today = useToday();
  const { workingDays } = useSelected(selectCompany);
  const { height, fontScale } = useWindowDimensions();
  const weekHeight = 1 + TOUCH_SIZE * clamp(fontScale, 1, LARGEST_SCALES.fixed);
  const room = (height * SHARE_OF_SCREEN) / Math.max(1, fontScale / LARGEST_SCALES.fixed);
  const weeksThatFit = Math.max(2, Math.floor(room / weekHeight));
  const [turnedTo, setTurnedTo] = useState(null);

  const pages = useMemo(() => {
    const usedDays = [today, ...Object.keys(stopsByDay)].filter(day => isInCycle(cycle, day));
    const weekdays = union(workingDays, usedDays.map(weekdayOf));
    const monday = addDays(cycle.start, 1 - weekdayOf(cycle.start));
    const sunday = addDays(cycle.end, 7 - weekdayOf(cycle.end));
    const wholeWeeks = chunk(eachDay(monday, sunday), 7);
    const workingWeeks = wholeWeeks
      .map(week => week.filter((_, index) => weekdays.includes(index + 1)))
      .filter(week => week.some(day => isInCycle(cycle, day)));
    const weeks = workingWeeks.length ? workingWeeks : wholeWeeks;
    return chunk(weeks, Math.ceil(weeks.length / Math.ceil(weeks.length / weeksThatFit)));
  }, [cycle, stopsByDay, today, workingDays, weeksThatFit]);

  const todaysIndex = pages.findIndex(weeks => weeks.flat().includes(today));
  const index = clamp(turnedTo ?? todaysIndex, 0, pages.length - 1);
  return { weeks: pages[index], weekHeight, index, count: pages.length, turnTo: setTurnedTo };
};
