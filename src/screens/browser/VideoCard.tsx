import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, GroupItem, type Action } from '../../components/kit';
import { space } from '../../theme/tokens';
import { VideoSummary } from './VideoSummary';

interface Props extends ComponentProps<typeof VideoSummary> {
  action: Action;
  otherAction?: Action;
}

export function VideoCard({ action, otherAction, ...summary }: Props) {
  const { t } = useTranslation();
  const spoken = ({ label }: Action) => t('browser.found.actionOn', { action: label, title: summary.video.title });
  return (
    <GroupItem isFirst isLast>
      <VideoSummary {...summary} />
      <View style={styles.actions}>
        <Button {...action} spokenLabel={spoken(action)} style={styles.main} />
        {otherAction && (
          <Button
            {...otherAction}
            icon={undefined}
            tone="quiet"
            spokenLabel={spoken(otherAction)}
            style={styles.other}
          />
        )}
      </View>
    </GroupItem>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: space.md, paddingTop: 0 },
  main: { flexGrow: 20 },
  other: { flexGrow: 1 },
});
