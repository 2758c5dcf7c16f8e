import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NO_VALUE } from '../../components/Facts';
import { Tile } from '../../components/Tile';

export function FeesTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      icon="wallet"
      tone="info"
      title={t('fees.title')}
      value={NO_VALUE}
      caption={t('fees.noneYet')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Fees' })}
    />
  );
}
