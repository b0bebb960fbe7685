import { addListener } from '@reduxjs/toolkit';

/**
 * Calls `handlers[action.type](payload, stateBefore)` after each action that has one.
 * Returns a function that stops it.
 */
export const listen = (store, handlers) =>
  store.dispatch(
    addListener({
      predicate: ({ type }) => type in handlers,
      effect: ({ type, payload }, { getOriginalState }) =>
        handlers[type](payload, getOriginalState()),
    })
  );
