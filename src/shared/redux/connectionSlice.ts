import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

// Smaller differences are network jitter, and would re-render every countdown.
const CLOCK_TOLERANCE_MS = 500;

/** `connecting` lasts until the first attempt has opened the stream or failed. */
type StreamState = 'connecting' | 'open' | 'down';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    isServerReachable: true,
    streamState: 'connecting' as StreamState,
    /** The server's clock minus the phone's. */
    clockOffsetMs: 0,
  },
  reducers: {
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
    streamStateChanged(state, { payload }: PayloadAction<StreamState>) {
      state.streamState = payload;
    },
    clockOffsetMeasured(state, { payload }: PayloadAction<number>) {
      if (Math.abs(payload - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        state.clockOffsetMs = payload;
      }
    },
  },
  selectors: {
    selectIsOffline: state => !state.isServerReachable,
    selectStreamState: state => state.streamState,
    selectClockOffsetMs: state => state.clockOffsetMs,
  },
});

export const { reachabilityChanged, streamStateChanged, clockOffsetMeasured } =
  connectionSlice.actions;
export const { selectIsOffline, selectStreamState, selectClockOffsetMs } =
  connectionSlice.selectors;
