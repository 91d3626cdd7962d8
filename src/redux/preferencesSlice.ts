import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Locale } from "../api/generated";

export type AppearancePreference = "system" | "light" | "dark";
export type LanguagePreference = "system" | Locale;

interface PreferencesState {
  appearance: AppearancePreference;
  language: LanguagePreference;
}

const initialState: PreferencesState = { appearance: "system", language: "system" };

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    setAppearance: (state, { payload }: PayloadAction<AppearancePreference>) => {
      state.appearance = payload;
    },
    setLanguage: (state, { payload }: PayloadAction<LanguagePreference>) => {
      state.language = payload;
    },
  },
  selectors: {
    selectAppearance: (state): AppearancePreference => state.appearance,
    selectLanguage: (state): LanguagePreference => state.language,
  },
});

export const { setAppearance, setLanguage } = preferencesSlice.actions;
export const { selectAppearance, selectLanguage } = preferencesSlice.selectors;
