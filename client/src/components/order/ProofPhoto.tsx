import { Image } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildApiUrl, getAuthorizationHeaders } from '../../api/client';
import { Notice } from '../Notice';
import { Section } from '../Section';

export function ProofPhoto({ path }: { path: string }): ReactElement {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const source = useMemo(
    () => ({ uri: buildApiUrl(path), headers: getAuthorizationHeaders() }),
    [path],
  );

  return (
    <Section title={t('order.proofPhoto')}>
      {hasFailed ? (
        <Notice
          tone="neutral"
          icon="image-off-outline"
          message={t('order.proofPhotoFailed')}
          action={{ label: t('common.tryAgain'), onPress: () => setHasFailed(false) }}
        />
      ) : (
        <View className="aspect-[4/3] overflow-hidden rounded-card bg-border">
          <Image
            accessible
            accessibilityLabel={t('order.proofPhoto')}
            source={source}
            contentFit="contain"
            // A disk cache would outlive the account's session.
            cachePolicy="memory"
            onError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
    </Section>
  );
}
