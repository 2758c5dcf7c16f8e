import type { Permission } from '@talaan/core/accounts/permissions';
import type { ParseKeys } from 'i18next';
import { createContext, use } from 'react';

import type { Tone } from '../theme/colors';
import type { RouteTaking } from './routes';

/** A tile on Staff Home, and an entry in the side bar. */
export interface Module {
  title: ParseKeys;
  caption: ParseKeys;
  icon: string;
  tone: Tone;
  needs: Permission;
  route: RouteTaking<undefined>;
  /** Its page about one student. The search on Staff Home never opens a `secondary` one. */
  studentPage?: { title: ParseKeys; route: RouteTaking<{ studentId: string }>; secondary?: true };
}

export const ModulesContext = createContext<Module[]>([]);

/** The modules that the signed-in staff member's roles allow. */
export const useModules = () => use(ModulesContext);
