import type { SchoolYear } from '@talaan/core/school/api';
import { placementName } from '@talaan/core/school/levels';

import { useSettings } from '../stores/settings';
import { useMe } from './useSession';

/** The school year that every screen shares. There is none in a new school. */
export function useYear() {
  const { years } = useMe();
  const selectedId = useSettings((settings) => settings.selectedYearId);
  const year = years.find(({ id }) => id === selectedId) ?? years.find(({ active }) => active);
  return { year, yearId: year?.id };
}

/** Choosing the active year goes back to following the school's. */
export function chooseYear({ id, active }: SchoolYear): void {
  useSettings.setState({ selectedYearId: active ? null : id });
}

/** The signed-in student's grade level and section in that year. */
export function useOwnPlacement(): string | undefined {
  const { yearId } = useYear();
  const language = useSettings((settings) => settings.language);
  const placement = useMe().student?.placements.find((one) => one.yearId === yearId);
  return placement && placementName(placement, language);
}
