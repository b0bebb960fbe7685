import { isInCycle } from '@dayround/domain';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { COLORS, SMALL_GAP, layoutStyles } from '../../globalStyles';
import { useToday } from '../../hooks';
import { fill, planStrings } from '../../localization';
import { formatShortDay } from '../../utilities';
import { Card, Column, IconAction, Row, Type } from '../../widgets';
import { ClassCounters } from './ClassCounters';
import { DayCell, formatWeekday } from './DayCell';
import { planProp } from './planProp';
import { useIsCramped } from './useCalendarPage';

/**
 * The counters and one `page` of a plan's calendar. Its cells are all one size, so a drag finds its
 * day by arithmetic on the grid that `gridRef` holds. Children are laid over that grid.
 */
export const PlanCalendar = ({
  plan,
  page,
  cyclePicker,
  action,
  physicianId,
  gridRef,
  onDayPress,
  children,
}) => {
  const today = useToday();
  const isCramped = useIsCramped();
  const days = page.weeks.flat().filter(day => isInCycle(plan.cycle, day));
  const startsMonth = day => day.slice(0, 7) !== days[days.indexOf(day) - 1]?.slice(0, 7);

  const turner = (icon, label, index) =>
    page.count > 1 && (
      <IconAction
        icon={icon}
        label={label}
        disabled={index < 0 || index === page.count}
        onPress={() => page.turnTo(index)}
      />
    );
  return (
    <Column gap={SMALL_GAP}>
      <Row gap={0}>
        <View style={layoutStyles.fill}>
          {cyclePicker || (
            <Type variant="heading">
              {fill(planStrings.period, {
                from: formatShortDay(days[0]),
                to: formatShortDay(days.at(-1)),
              })}
            </Type>
          )}
        </View>
        {turner('chevron-left', planStrings.earlierWeeks, page.index - 1)}
        {turner('chevron-right', planStrings.laterWeeks, page.index + 1)}
        {action}
      </Row>
      {!isCramped && <ClassCounters counts={plan.counts} />}
      <Card isFlush>
        <Row gap={0} style={localStyles.weekdays}>
          {page.weeks[0].map(day => (
            <Type key={day} variant="secondary" lines={1} fills isCentred>
              {formatWeekday(day)}
            </Type>
          ))}
        </Row>
        <View ref={gridRef} collapsable={false}>
          {page.weeks.map(week => (
            <View key={week[0]} style={[localStyles.week, { height: page.weekHeight }]}>
              {week.map((day, column) => (
                <View key={day} style={[layoutStyles.fill, column > 0 && localStyles.divided]}>
                  {days.includes(day) && (
                    <DayCell
                      plan={plan}
                      day={day}
                      today={today}
                      physicianId={physicianId}
                      namesMonth={startsMonth(day)}
                      onPress={onDayPress}
                    />
                  )}
                </View>
              ))}
            </View>
          ))}
          {children}
        </View>
      </Card>
    </Column>
  );
};

PlanCalendar.propTypes = {
  plan: planProp.isRequired,
  page: PropTypes.shape({
    weeks: PropTypes.arrayOf(PropTypes.arrayOf(PropTypes.string)),
    weekHeight: PropTypes.number,
    index: PropTypes.number,
    count: PropTypes.number,
    turnTo: PropTypes.func,
  }).isRequired,
  cyclePicker: PropTypes.node,
  action: PropTypes.node,
  physicianId: PropTypes.string,
  gridRef: PropTypes.shape({}),
  onDayPress: PropTypes.func.isRequired,
  children: PropTypes.node,
};

const localStyles = StyleSheet.create({
  weekdays: { paddingVertical: 3, backgroundColor: COLORS.zebra },
  week: { flexDirection: 'row', borderTopColor: COLORS.line, borderTopWidth: 1 },
  divided: { borderLeftColor: COLORS.line, borderLeftWidth: 1 },
});
