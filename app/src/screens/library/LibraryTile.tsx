import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NO_VALUE } from '../../components/Facts';
import { Tile } from '../../components/Tile';

export function LibraryTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      icon="book"
      tone="warning"
      title={t('library.title')}
      value={NO_VALUE}
      caption={t('library.noneYet')}
      onPress={() => navigation.navigate('Library')}
    />
  );
}
