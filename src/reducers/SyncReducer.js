import { createReducer } from '@reduxjs/toolkit';

import { SyncActions } from '../actions';

const initialState = {
  isSyncing: false,
  isConnected: true,
  // A sync that succeeds proves a connection, unless the network has spoken since it began.
  hasNetworkChanged: false,
  failure: null,
  isSaveFailing: false,
  // The change that further typing may replace. Once a push may have carried it, it is final.
  typingChangeId: null,
};

export const SyncReducer = createReducer(initialState, builder =>
  builder
    .addCase(SyncActions.started, state => ({
      ...state,
      isSyncing: true,
      hasNetworkChanged: false,
    }))
    .addCase(SyncActions.finished, (state, { payload }) => ({
      ...state,
      isSyncing: false,
      isConnected: state.isConnected || (!payload && !state.hasNetworkChanged),
      failure: payload,
    }))
    .addCase(SyncActions.connectionChanged, (state, { payload }) => ({
      ...state,
      isConnected: payload,
      hasNetworkChanged: true,
    }))
    .addCase(SyncActions.saveFailing, (state, { payload }) => ({
      ...state,
      isSaveFailing: payload,
    }))
    .addCase(SyncActions.pushStarted, state => ({ ...state, typingChangeId: null }))
    .addCase(SyncActions.queued, (state, { payload }) => ({
      ...state,
      typingChangeId: payload.isTyping ? payload.changes[0].id : null,
    }))
);
