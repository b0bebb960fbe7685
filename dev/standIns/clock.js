/** A clock that runs `aheadMs` ahead of the `base` one. */
export const createClock = (base = Date) => {
  const clock = {
    aheadMs: 0,
    now: () => base.now() + clock.aheadMs,
    advance: ms => {
      clock.aheadMs += ms;
    },
  };
  return clock;
};
