import type { Permission } from '@talaan/core/accounts/permissions';
import type { FunctionComponent } from 'react';

import type { ChipProps } from '../components/Chip';
import type { Module } from './modules';

export interface ScreenEntry<Params = never> {
  /** It gets the route's parameters as props. */
  component: FunctionComponent<Params>;
  /** Its address in a browser. */
  path: string;
  /** `student` is for a student's own screens. Any other screen is for staff with that permission. */
  needs: Permission | 'student' | 'nothing';
}

export interface Todo {
  key: string;
  title: string;
  detail: string;
  chip?: ChipProps;
  /** Puts it ahead of work that can wait. */
  dueToday?: boolean;
  onPress: () => void;
}

/** All that an area adds to the app. */
export interface AppArea<Routes> {
  screens: {
    [Name in keyof Routes]: ScreenEntry<Routes[Name] extends undefined ? object : NonNullable<Routes[Name]>>;
  };
  modules?: Module[];
  /** What is waiting for this staff member, for Staff Home. */
  useTodos?: () => Todo[];
}
