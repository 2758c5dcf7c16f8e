import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { EmptyStateProps } from '../../components/EmptyState';
import { useMay } from '../../hooks/useSession';

const steps = {
  classes: {
    ask: 'school.askRegistrar',
    todo: 'school.addClassesHint',
    route: 'SectionList',
    label: 'school.openSections',
  },
  students: {
    ask: 'students.noneHint',
    todo: 'students.enrollHint',
    route: 'StudentList',
    label: 'students.openStudents',
  },
} as const;

/** For an empty state that waits on the office: the office is sent to do it, and others are told whom to ask. */
export function useNextStep(missing: keyof typeof steps): Pick<EmptyStateProps, 'hint' | 'children'> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffice = useMay('school.write');
  const { ask, todo, route, label } = steps[missing];
  if (!isOffice) return { hint: t(ask) };
  return {
    hint: t(todo),
    children: <Button kind="soft" label={t(label)} onPress={() => navigation.navigate(route)} />,
  };
}
