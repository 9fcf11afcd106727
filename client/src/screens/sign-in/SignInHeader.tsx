import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import logoImage from '../../../assets/splash-icon.png';
import { Scooter } from '../../components/illustrations/Scooter';
import { Text } from '../../components/Text';
import { useIsScreenShort } from '../../hooks/useIsScreenShort';

const LOGO_SIZE = { width: 48, height: 48 };

export function SignInHeader(): ReactElement {
  const { t } = useTranslation();
  const isScreenShort = useIsScreenShort();
  const scooterHeight = isScreenShort ? 104 : 170;

  return (
    <View className={`pb-2 ${isScreenShort ? 'gap-3' : 'gap-7 pt-4'}`}>
      <View className="flex-row items-center gap-3">
        <Image source={logoImage} style={LOGO_SIZE} aria-hidden />
        <Text variant="headline">jekpas</Text>
      </View>
      <Text variant={isScreenShort ? 'headline' : 'display'}>{t('signIn.tagline')}</Text>
      <Svg width={(scooterHeight * 4) / 3} height={scooterHeight} viewBox="0 0 200 150" aria-hidden>
        <Scooter hasRiders bodyColor="white" />
      </Svg>
    </View>
  );
}
