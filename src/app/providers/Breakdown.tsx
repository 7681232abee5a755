import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KitProvider, StatusPanel } from '../../components/kit';
import { layout } from '../../theme/layout';

/** Takes the whole screen when the app itself cannot be shown. */
export function Breakdown({ cause, onRetry }: { cause: 'storageFailed' | 'crashed'; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <KitProvider>
      <View style={[layout.fill, layout.column]}>
        <StatusPanel
          tone="problem"
          icon="alert-circle"
          title={t(`common.${cause}.title`)}
          message={t(`common.${cause}.message`)}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </View>
    </KitProvider>
  );
}

/** The services live above this, so a cast goes on while the screens are drawn afresh. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <Breakdown cause="crashed" onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
