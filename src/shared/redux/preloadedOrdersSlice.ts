import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The order that each hidden order view renders: the stack's Order screen, and a split view's detail pane. */
interface PreloadedOrders {
  screenOrderId?: string;
  paneOrderId?: string;
}

export const preloadedOrdersSlice = createSlice({
  name: 'preloadedOrders',
  initialState: {} as PreloadedOrders,
  reducers: {
    preloadRequested: (state, { payload }: PayloadAction<PreloadedOrders>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: {
    selectScreenOrderId: state => state.screenOrderId,
    selectPaneOrderId: state => state.paneOrderId,
  },
});

export const { preloadRequested } = preloadedOrdersSlice.actions;
export const { selectScreenOrderId, selectPaneOrderId } =
  preloadedOrdersSlice.selectors;
