import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import type { Credentials } from "../api/createApiClient";
import { type Account, api, type Membership } from "../api/generated";

interface SessionState extends Credentials {
  /** Persisted apart from the bounded query cache, so that the app always opens offline. */
  account: Account | null;
}

const initialState: SessionState = { token: null, membershipId: null, account: null };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    setToken: (state, { payload }: PayloadAction<string>) => {
      state.token = payload;
    },
    setMembershipId: (state, { payload }: PayloadAction<string>) => {
      state.membershipId = payload;
    },
    clearSession: () => initialState,
  },
  extraReducers: (builder) => {
    builder.addMatcher(
      isAnyOf(api.endpoints.getAccount.matchFulfilled, api.endpoints.updateAccount.matchFulfilled),
      (state, { payload: account }) => {
        if (!state.token) return;
        state.account = account;
        if (!account.memberships.some(({ id }) => id === state.membershipId)) {
          state.membershipId = account.memberships[0]?.id ?? null;
        }
      },
    );
  },
  selectors: {
    selectToken: (state): string | null => state.token,
    selectAccount: (state): Account | null => state.account,
    selectMembershipId: (state): string | null => state.membershipId,
    selectMembership: (state): Membership | undefined =>
      state.account?.memberships.find(({ id }) => id === state.membershipId),
  },
});

export const { setToken, setMembershipId, clearSession } = sessionSlice.actions;
export const { selectToken, selectAccount, selectMembershipId, selectMembership } =
  sessionSlice.selectors;
