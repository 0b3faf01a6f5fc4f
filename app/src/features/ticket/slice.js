import { createSlice } from '@reduxjs/toolkit';
import { orderPlaced } from '../orders';

export const ticketSlice = createSlice({
  name: 'ticket',
  // `kept` is what was last typed. The form starts afresh whenever `starts` grows.
  initialState: { kept: null, starts: 0 },
  reducers: {
    ticketKept: (state, { payload }) => ({ ...state, kept: payload }),
    ticketFilledIn: (state, { payload }) => ({ kept: payload, starts: state.starts + 1 }),
  },
  extraReducers: builder => builder.addCase(orderPlaced, state => ({ kept: null, starts: state.starts + 1 })),
});

export const { ticketFilledIn, ticketKept } = ticketSlice.actions;
export const selectTicketStarts = state => state.ticket.starts;
