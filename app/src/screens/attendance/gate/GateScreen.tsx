import { formatTime } from '@talaan/core/common/formats';
import { fullName } from '@talaan/core/students/names';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ListCard } from '../../../components/Card';
import { Screen } from '../../../components/frame/Screen';
import { IconSquare } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { dotted } from '../../../hooks/useFormat';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useMe } from '../../../hooks/useSession';
import type { Tone } from '../../../theme/colors';
import { useIsWide } from '../../../theme/useTheme';
import { ScanInput } from './ScanInput';
import { isUnsent, type Scan } from './scanStore';
import { useScans } from './useScans';

function lookOf(
  scan: Scan | undefined,
  t: TFunction,
): { icon: string; tone: Tone; title: string; detail: string } {
  if (!scan) {
    return {
      icon: 'id-card',
      tone: 'neutral',
      title: t('attendance.readyToScan'),
      detail: t('attendance.readyToScanHint'),
    };
  }
  const title = scan.code.slice(0, 40);
  switch (scan.state) {
    case 'sending':
      return { icon: 'hourglass-half', tone: 'neutral', title, detail: t('attendance.saving') };
    case 'retrying':
      return { icon: 'wifi', tone: 'warning', title, detail: t('attendance.retrying') };
    case 'refused':
      return { icon: 'times', tone: 'danger', title, detail: dotted(t('attendance.notSaved'), scan.why) };
    case 'notEnrolled':
      return {
        icon: 'exclamation-triangle',
        tone: 'danger',
        title: fullName(scan.saved),
        detail: dotted(t('attendance.sendToOffice'), formatTime(scan.saved.time)),
      };
    case 'saved': {
      const comesIn = scan.saved.direction === 'in';
      return {
        icon: comesIn ? 'sign-in-alt' : 'sign-out-alt',
        tone: comesIn ? 'success' : 'info',
        title: fullName(scan.saved),
        detail: dotted(t(comesIn ? 'attendance.timeIn' : 'attendance.timeOut'), formatTime(scan.saved.time)),
      };
    }
  }
}

export function GateScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { scans, add, dismiss } = useScans();
  const inState = (...states: Scan['state'][]) => scans.filter(({ state }) => states.includes(state));
  const unsent = scans.filter(isUnsent).length;
  useLeaveGuard(unsent > 0, {
    title: t('attendance.unsent', { count: unsent }),
    message: t('attendance.unsentHint'),
    confirmLabel: t('attendance.leaveGate'),
    cancelLabel: t('attendance.stayAtGate'),
  });
  const latest = lookOf(scans[0], t);

  function list(title: string, listed: Scan[]) {
    if (listed.length === 0) return null;
    return (
      <Section title={title}>
        <ListCard>
          {listed.map((scan) => {
            const { icon, tone, ...words } = lookOf(scan, t);
            const close = (scan.state === 'refused' || scan.state === 'notEnrolled') && (
              <IconButton icon="times" label={t('common.dismiss')} onPress={() => dismiss(scan)} />
            );
            return (
              <ListRow
                key={scan.id}
                {...words}
                leading={<IconSquare name={icon} tone={tone} />}
                trailing={close}
              />
            );
          })}
        </ListCard>
      </Section>
    );
  }

  return (
    <Screen title={t('attendance.gate')} subtitle={useMe().school.name}>
      <Card>
        <ScanInput onScan={add} />
      </Card>
      <Card role="status" testID="latest-scan" style={styles.latest}>
        <IconSquare name={latest.icon} tone={latest.tone} size={64} />
        <Text variant="display" centered style={[styles.name, isWide && styles.largeName]}>
          {latest.title}
        </Text>
        <Text variant="heading" tone={latest.tone} centered>
          {latest.detail}
        </Text>
      </Card>
      {list(t('students.notEnrolled'), inState('notEnrolled'))}
      {list(t('attendance.notSaved'), inState('retrying', 'refused'))}
      {list(t('attendance.recentScans'), inState('sending', 'saved'))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  latest: { minHeight: 260, alignItems: 'center', justifyContent: 'center' },
  name: { maxWidth: '100%' },
  largeName: { fontSize: 52 },
});
