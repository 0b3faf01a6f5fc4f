import { createSlice } from '@reduxjs/toolkit';
import { orderPlaced } from '../orders';

export const ticketSlice = createSlice({
  name: 'ticket',
  // `kept` is what was last typed.
  initialState: { kept: null, placedCount: 0 },
  reducers: {
    ticketKept: (state, { payload }) => ({ ...state, kept: payload }),
  },
  extraReducers: builder => builder.addCase(orderPlaced, state => ({ kept: null, placedCount: state.placedCount + 1 })),
});

export const { ticketKept } = ticketSlice.actions;
export const selectPlacedCount = state => state.ticket.placedCount;
