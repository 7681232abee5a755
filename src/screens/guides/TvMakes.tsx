import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Group, Icon, IconWell, Row, Tappable, Text } from '../../components/kit';
import { tvMakes } from '../../features/guides/guides';
import { space } from '../../theme/tokens';

/** What the owner of each make can do. A row opens to its advice. */
export function TvMakes() {
  return (
    <Group>
      {tvMakes.map((tv) => (
        <TvMake key={tv.make} {...tv} />
      ))}
    </Group>
  );
}

function TvMake({ make, takesCasts }: (typeof tvMakes)[number]) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const openMirroring = () => navigation.dispatch(StackActions.push('Guide', { guide: 'mirroring' }));
  const icon = takesCasts ? (
    <IconWell name="tv" size={40} />
  ) : (
    <IconWell name="copy-outline" size={40} color="inkMuted" fill="well" />
  );

  return (
    <>
      <Tappable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <Row
          title={t(`guides.makes.${make}.name`)}
          subtitle={t(takesCasts ? 'guides.casts' : 'guides.mirrorsOnly')}
          leading={icon}
          trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="inkMuted" />}
        />
      </Tappable>
      {isOpen && (
        <View style={styles.advice}>
          <Text variant="note">{t(`guides.makes.${make}.advice`)}</Text>
          {!takesCasts && <Button tone="soft" label={t('guides.openMirroring')} onPress={openMirroring} />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ advice: { gap: space.md, padding: space.md, paddingTop: 0 } });
