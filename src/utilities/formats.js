import { DAY_MS } from '@dayround/domain';
import memoize from 'lodash/memoize';
import once from 'lodash/once';

import { fill, generalStrings } from '../localization';

// All of these follow the phone's locale.

export const NO_VALUE = '–';

// Beyond this, a date without its year could be taken for one in this year.
const YEAR_IS_CLEAR_MS = 300 * DAY_MS;

const dateFormat = options => {
  const formatWith = memoize(year => new Intl.DateTimeFormat(undefined, { year, ...options }));
  return value => {
    const date = new Date(value);
    const needsYear = options.month && Math.abs(Date.now() - date) > YEAR_IS_CLEAR_MS;
    return formatWith(needsYear ? 'numeric' : undefined).format(date);
  };
};

/** A formatter for `YYYY-MM-DD` days, which mean the same in every time zone. */
export const dayFormat = options => dateFormat({ ...options, timeZone: 'UTC' });

const numberFormat = options => {
  const format = once(() => new Intl.NumberFormat(undefined, options));
  return value => (Number.isFinite(value) ? format().format(value) : NO_VALUE);
};

export const formatDay = dayFormat({ weekday: 'short', day: 'numeric', month: 'short' });
export const formatShortDay = dayFormat({ day: 'numeric', month: 'short' });
export const formatFullDay = dayFormat({ day: 'numeric', month: 'short', year: 'numeric' });
export const formatTime = dateFormat({ hour: 'numeric', minute: '2-digit' });
export const formatDateTime = dateFormat({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
});

export const formatNumber = numberFormat({ maximumFractionDigits: 0 });
export const formatDecimal = numberFormat({ minimumFractionDigits: 1, maximumFractionDigits: 1 });
export const formatPercent = numberFormat({ style: 'percent' });

export const formatDistance = metres =>
  metres < 1000
    ? fill(generalStrings.metres, { count: formatNumber(metres) })
    : fill(generalStrings.kilometres, { count: formatDecimal(metres / 1000) });

export const formatMinutes = total => {
  const [hours, minutes] = [Math.floor(Math.round(total) / 60), Math.round(total) % 60];
  return fill(hours ? generalStrings.hoursAndMinutes : generalStrings.minutes, { hours, minutes });
};
