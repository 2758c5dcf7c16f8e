import { accountsApi } from '@talaan/core/accounts/api';
import { studentsApi } from '@talaan/core/students/api';
import { fullName } from '@talaan/core/students/names';

import { StudentScreen } from '../../components/editor/StudentScreen';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { AccessSection } from '../accounts/AccessSection';
import { ProfileSections } from './ProfileSections';

export function StudentProfileScreen({ studentId }: { studentId: string }) {
  const write = useWrite();
  const account = useRead(accountsApi.ofStudent, { studentId }).data;
  return (
    <StudentScreen studentId={studentId} read={useRead(studentsApi.profile, { studentId })}>
      {(profile) => (
        <>
          <ProfileSections profile={profile} />
          {account && (
            <AccessSection
              name={fullName(profile)}
              account={account}
              issuePassword={() => write(accountsApi.issueForStudent, { studentId })}
            />
          )}
        </>
      )}
    </StudentScreen>
  );
}
