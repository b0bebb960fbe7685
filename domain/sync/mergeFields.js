import merge from 'lodash.merge';

/**
 * When a change counts as written. Clocks drift, so it is never earlier than the copy that its
 * author was looking at, nor than the same phone's previous change to the record.
 */
export const writeTimeOf = ({ at, after, deviceId }, fieldTimes) => {
  const { deviceId: lastDeviceId, at: lastAt } = fieldTimes?.lastWriter ?? {};
  return Math.max(
    Date.parse(at),
    after ? Date.parse(after) : 0,
    deviceId && deviceId === lastDeviceId ? lastAt : 0
  );
};

/** Last writer wins, field by field. A tie goes to the later arrival. */
export const mergeFields = ({ mergedFields, pairs }, record, { fields, deviceId }, time) => {
  const fieldTimes = record.fieldTimes ? { ...record.fieldTimes } : {};
  if (deviceId) fieldTimes.lastWriter = { deviceId, at: time };
  const merged = { ...record, fieldTimes };
  const winners = {};

  mergedFields.forEach(field => {
    if (fields[field] === undefined) return;
    const timedAs = pairs.find(pair => pair.includes(field))?.[0] ?? field;
    if (fieldTimes[timedAs] > time) return;
    fieldTimes[timedAs] = time;
    winners[field] = fields[field];
    // Emptied first, or lodash would blend an old list with the new one item by item.
    merged[field] = null;
  });

  return merge(merged, winners);
};
