import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { Words } from './Words';

export interface ListRowProps {
  title: string;
  /** The title is not bold. */
  plain?: boolean;
  body?: string | null;
  detail?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, plain, body, detail, leading, trailing, onPress }: ListRowProps) {
  const content = (
    <>
      {leading}
      <Row style={styles.middle}>
        <Words room={130} style={styles.words}>
          <Text variant={plain ? 'body' : 'strong'}>{title}</Text>
          {!!body && <Text>{body}</Text>}
          {!!detail && <Text variant="caption">{detail}</Text>}
        </Words>
        {trailing}
      </Row>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-right" size={13} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  middle: { flex: 1 },
  words: { gap: 2 },
});
