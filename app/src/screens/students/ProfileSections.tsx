import { useNavigation } from '@react-navigation/native';
import type { Profile } from '@talaan/core/students/api';
import { fullName } from '@talaan/core/students/names';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { RecordList } from '../../components/editor/RecordList';
import { Facts } from '../../components/Facts';
import { Section } from '../../components/Section';
import { dotted, useFormat } from '../../hooks/useFormat';
import { useMay } from '../../hooks/useSession';
import { useYear } from '../../hooks/useYear';

const statusTones = {
  enrolled: 'success',
  completed: 'info',
  transferred: 'neutral',
  dropped: 'warning',
} as const;

/** The same for the student and for staff. Those who may change it get its buttons. */
export function ProfileSections({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { yearId } = useYear();
  const mayEdit = useMay('students.write');
  const studentId = profile.id;
  const enrollment = profile.enrollments.find((one) => one.yearId === yearId);
  const edit = (
    <Button
      kind="plain"
      icon="pen"
      label={t('common.edit')}
      onPress={() => navigation.navigate('StudentEditor', { id: studentId })}
    />
  );

  return (
    <>
      <Section title={t('students.details')} action={mayEdit && edit}>
        <Card>
          <Facts
            facts={[
              [t('common.name'), fullName(profile)],
              [t('school.section'), enrollment ? format.placement(enrollment) : t('students.notEnrolled')],
              [t('students.studentNo'), profile.studentNo],
              [t('students.lrn'), profile.lrn],
              [t('students.birthDate'), profile.birthDate && format.date(profile.birthDate)],
              [t('students.sex'), profile.sex && t(`students.${profile.sex}`)],
            ]}
          />
        </Card>
      </Section>
      <Section title={t('students.contacts')}>
        <Card>
          <Facts
            facts={[
              [t('students.phone'), profile.phone],
              [t('students.email'), profile.email],
              [t('students.address'), profile.address],
            ]}
          />
        </Card>
      </Section>
      <RecordList
        title={t('students.guardians')}
        records={profile.guardians}
        emptyText={t('students.noGuardians')}
        onEdit={mayEdit ? (id) => navigation.navigate('GuardianForm', { studentId, id }) : undefined}
        rowOf={({ name, relation, phone, email, isPrimary }) => ({
          title: name,
          detail: dotted(relation, phone, email),
          trailing: isPrimary && <Chip label={t('students.primary')} tone="accent" />,
        })}
      />
      <RecordList
        title={t('students.enrollments')}
        records={profile.enrollments}
        emptyText={t('students.noEnrollments')}
        onEdit={mayEdit ? (id) => navigation.navigate('EnrollmentForm', { studentId, id }) : undefined}
        rowOf={(one) => ({
          title: one.yearLabel,
          detail: format.placement(one),
          trailing: <Chip label={t(`students.status_${one.status}`)} tone={statusTones[one.status]} />,
        })}
      />
    </>
  );
}
