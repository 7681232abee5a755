import { StackActions, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { clamp } from 'es-toolkit/math/clamp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Button, SegmentedChoice } from '../../components/kit';
import { StackPage } from '../../components/Page';
import { phoneFamilies, phoneFamilyOf, stepsOf } from '../../features/guides/guides';
import type { StackRoutes } from '../../shared/routes';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { StepPage } from './StepPage';

const ownPhone = () => phoneFamilyOf(Platform.OS, Platform.OS === 'android' ? Platform.constants.Manufacturer : '');

export function GuideScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { guide } = useRoute<RouteProp<StackRoutes, 'Guide'>>().params;
  const [{ phone, index }, setPlace] = useState({ phone: ownPhone(), index: 0 });
  const steps = stepsOf(guide, phone);
  const stepAt = (place: number) => steps[place] ?? steps[0];

  function turn(by: number) {
    const next = clamp(index + by, 0, steps.length - 1);
    setPlace({ phone, index: next });
    AccessibilityInfo.announceForAccessibility(t(`guides.steps.${stepAt(next)}.title`));
  }

  const finish = () =>
    navigation.dispatch(guide === 'connect' ? StackActions.popTo('DevicePicker') : StackActions.pop());
  const onward =
    index === steps.length - 1
      ? { label: t(`guides.${guide}.finish`), onPress: finish }
      : { label: t('guides.next'), onPress: () => turn(1) };

  return (
    <StackPage title={t(`guides.${guide}.title`)} scrolls={false}>
      {guide === 'mirroring' && (
        <View style={[layout.column, styles.phones]}>
          <SegmentedChoice
            label={t('guides.yourPhone')}
            options={phoneFamilies.map((value) => ({ value, label: t(`guides.phones.${value}`) }))}
            value={phone}
            onChange={(chosen) => setPlace({ phone: chosen, index: 0 })}
          />
        </View>
      )}
      <StepPage key={stepAt(index)} step={stepAt(index)} index={index} total={steps.length} onTurn={turn} />
      <View style={[layout.column, layout.row, styles.buttons]}>
        {index > 0 && <Button tone="quiet" label={t('guides.previous')} onPress={() => turn(-1)} style={layout.fill} />}
        <Button {...onward} style={layout.fill} />
      </View>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  phones: { paddingBottom: space.md },
  buttons: { alignItems: 'stretch', paddingVertical: space.md },
});
