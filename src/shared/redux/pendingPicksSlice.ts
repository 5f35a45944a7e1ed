import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Order } from '../api/schema.generated';

/** A change of an item's `picked` flag that the server has not answered yet. */
export interface PendingPick {
  requestId: string;
  itemId: string;
  picked: boolean;
}

/** Pending picks stay outside the cache, so that no refetch overwrites one and a rollback is only its removal. */
export const pendingPicksSlice = createSlice({
  name: 'pendingPicks',
  initialState: [] as PendingPick[],
  reducers: {
    pickRequested: (state, { payload }: PayloadAction<PendingPick>) => [
      ...state,
      payload,
    ],
    pickSettled: (state, { payload: requestId }: PayloadAction<string>) =>
      state.filter(pick => pick.requestId !== requestId),
  },
  selectors: { selectPendingPicks: state => state },
});

export const { pickRequested, pickSettled } = pendingPicksSlice.actions;
export const { selectPendingPicks } = pendingPicksSlice.selectors;

/** Returns `order` as it will be once the server has accepted `picks`. */
export function applyPendingPicks(order: Order, picks: PendingPick[]): Order {
  if (picks.length === 0) {
    return order;
  }
  const pickedByItemId = new Map(picks.map(pick => [pick.itemId, pick.picked]));
  const items = order.items.map(item => {
    const picked = pickedByItemId.get(item.id);
    return picked === undefined
      ? item
      : { ...item, picked, unavailable: item.unavailable && !picked };
  });
  return { ...order, items };
}
