import type { ReactElement } from 'react';

/** The screens that need no account. */
export const PUBLIC_SCREENS: ReactElement[] = [];

/** The screens of both roles. */
export const ACCOUNT_SCREENS: ReactElement[] = [];
