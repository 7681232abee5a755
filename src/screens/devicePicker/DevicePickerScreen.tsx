import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Group, GroupHeading, IconWell, Row } from '../../components/kit';
import { StackPage } from '../../components/Page';
import { useDiscovery, useTvSearch } from '../../features/devices/context';
import { isSameTv, type Tv } from '../../features/devices/tvs';
import { useNotices } from '../../features/notices/context';
import { useCastSession, useConnectedTv } from '../../features/session/context';
import { joinDetails } from '../../i18n/format';
import { AddByAddressRow } from './AddByAddressRow';
import { SearchStatus } from './SearchStatus';
import { TvRow } from './TvRow';

export function DevicePickerScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useCastSession();
  const discovery = useDiscovery();
  const notices = useNotices();
  const connected = useConnectedTv();
  const { phase, blocked, tvs, mirrorOnly } = useTvSearch();

  const isSearching = phase === 'scanning' || phase === 'listening';
  const found = isSearching ? tvs : [];
  // A TV that was added by its address answers no search, yet it is the one in use.
  const listed = connected && !found.some((tv) => isSameTv(tv, connected)) ? [...found, connected] : found;

  // A TV that would not connect has been explained here, so the Remote need not say it again.
  useEffect(() => () => void (session.store.getState().cast ?? session.dismissFailure()), [session]);

  async function connect(tv: Tv) {
    if ((await session.connect(tv)) && navigation.isFocused()) navigation.goBack();
  }
  const choose = (tv: Tv) => notices.watch(connect(tv));

  return (
    <StackPage
      title={t('picker.title')}
      trailing={isSearching && <Button tone="link" label={t('picker.rescan')} onPress={discovery.rescan} />}
    >
      <View>
        <SearchStatus phase={phase} blocked={blocked} hasTvs={listed.length + mirrorOnly.length > 0} />
        {listed.length > 0 && <GroupHeading title={t('picker.nearby')} />}
        <Group>
          {listed.map((tv) => (
            <TvRow key={tv.devices[0].id} tv={tv} onChoose={choose} />
          ))}
        </Group>
        {isSearching && mirrorOnly.length > 0 && (
          <>
            <GroupHeading title={t('picker.mirrorOnly.title')} />
            <Group>
              {mirrorOnly.map(({ id, name, model }) => (
                <Row
                  key={id}
                  title={name}
                  subtitle={joinDetails(model, t('picker.mirrorOnly.message'))}
                  subtitleLines={4}
                  mark="chevron"
                  onPress={() => navigation.navigate('Guide', { guide: 'mirroring' })}
                  leading={<IconWell name="copy-outline" color="inkMuted" fill="well" />}
                />
              ))}
            </Group>
          </>
        )}
      </View>
      <Group>
        {isSearching && <AddByAddressRow onFound={choose} />}
        <Row
          title={t('picker.guide.title')}
          subtitle={t('picker.guide.message')}
          leading={<IconWell name="help-circle-outline" />}
          mark="chevron"
          onPress={() => navigation.navigate('Guide', { guide: 'connect' })}
        />
        {connected && (
          <Row
            title={t('picker.disconnect.title')}
            subtitle={t('picker.disconnect.message')}
            leading={<IconWell name="unlink-outline" color="danger" fill="dangerSoft" />}
            onPress={() => session.disconnect()}
          />
        )}
      </Group>
    </StackPage>
  );
}
