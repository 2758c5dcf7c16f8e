import type { Permission } from '@talaan/core/accounts/permissions';
import type { FunctionComponent } from 'react';

import type { ChipProps } from '../components/Chip';
import type { Module } from './modules';

export interface ScreenEntry<Params = never> {
  /** It gets the route's parameters as props. */
  component: FunctionComponent<Params>;
  /** Its address in a browser. */
  path: string;
}

export interface StaffOnly {
  needs: Permission;
}

/** A screen for each of these routes. */
export type ScreensOf<Routes, Extra = unknown> = {
  [Name in keyof Routes]: Extra &
    ScreenEntry<Routes[Name] extends undefined ? object : NonNullable<Routes[Name]>>;
};

export interface Todo {
  key: string;
  title: string;
  detail: string;
  chip?: ChipProps;
  /** Puts it ahead of work that can wait. */
  dueToday?: boolean;
  onPress: () => void;
}

/** All that an area adds for staff. */
export interface AppArea<Routes> {
  screens: ScreensOf<Routes, StaffOnly>;
  modules?: Module[];
  /** What is waiting for this staff member, for Staff Home. */
  useTodos?: () => Todo[];
}
