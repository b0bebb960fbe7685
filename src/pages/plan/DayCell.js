import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { COLORS, TONES, TYPE } from '../../globalStyles';
import { counted, navStrings, planStrings } from '../../localization';
import { dayFormat, formatShortDay, joinParts } from '../../utilities';
import { Icon, Row, Touchable, Type } from '../../widgets';
import { planProp } from './planProp';

export const formatWeekday = dayFormat({ weekday: 'short' });
const formatMonth = dayFormat({ month: 'short' });
const formatDayOfMonth = dayFormat({ day: 'numeric' });

/** One day of the calendar, with its number of visits. It is ticked if one is to `physicianId`. */
export const DayCell = ({ plan, day, today, physicianId, namesMonth, onPress }) => {
  const stops = plan.stopsByDay[day] ?? [];
  const isOff = plan.daysOff.includes(day);
  const isTicked = stops.some(({ visit }) => visit.physicianId === physicianId);
  const warns =
    plan.warnings.some(warning => warning.day === day) ||
    (isOff && stops.some(({ visit }) => visit.state === 'new'));
  const tone = (warns && 'warning') || (isOff && 'info') || (day < today && 'neutral');
  const showsOff = isOff && !stops.length;
  const date = namesMonth ? formatShortDay(day) : formatDayOfMonth(day);
  // For voice control, the label has to hold the words on screen in one piece.
  const spokenDate = [formatWeekday(day), !namesMonth && formatMonth(day), date];

  return (
    <Touchable
      aria-label={joinParts(
        spokenDate.filter(Boolean).join(' '),
        !showsOff && counted(planStrings.visits, stops.length),
        isOff && planStrings.off,
        day === today && navStrings.today,
        warns && planStrings.hasWarning,
        isTicked && planStrings.alreadyPlanned
      )}
      onPress={() => onPress(day)}
      style={[localStyles.cell, tone && { backgroundColor: TONES[tone].tint }]}
    >
      <Type
        variant="secondary"
        lines={1}
        style={[
          localStyles.date,
          namesMonth && localStyles.withMonth,
          day === today && localStyles.today,
        ]}
      >
        {date}
      </Type>
      <Row gap={2} style={localStyles.load}>
        {isTicked && <Icon name="circle-check" size={14} color={COLORS.success} />}
        {warns && !isTicked && <Icon name="triangle-alert" size={13} color={COLORS.warning} />}
        {showsOff && (
          <Type variant="secondary" lines={1}>
            {planStrings.off}
          </Type>
        )}
        {stops.length > 0 && (
          <Type variant="heading" tone={tone || undefined} lines={1}>
            {stops.length}
          </Type>
        )}
      </Row>
    </Touchable>
  );
};

DayCell.propTypes = {
  plan: planProp.isRequired,
  day: PropTypes.string.isRequired,
  today: PropTypes.string.isRequired,
  physicianId: PropTypes.string,
  namesMonth: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};

const localStyles = StyleSheet.create({
  cell: { flexGrow: 1, justifyContent: 'space-between', padding: 2 },
  date: { alignSelf: 'flex-start', paddingHorizontal: 3, fontSize: 12 },
  // Fits a seventh of a narrow phone.
  withMonth: { paddingRight: 0, fontSize: 11 },
  today: {
    paddingRight: 3,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: COLORS.accent,
    color: COLORS.onFill,
  },
  load: { justifyContent: 'flex-end', minHeight: TYPE.heading.lineHeight, paddingRight: 3 },
});
