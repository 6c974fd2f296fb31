import type { ReactElement } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, Icon, TextButton, Typography } from 'src/components/common';
import { describeNetworkUse } from 'src/domain/privacyText';
import { useAppContext, useJob } from 'src/hooks';
import { ILLUSTRATIONS, SPACING } from 'src/theme';
import type { ScreenProps } from 'src/types';
import ExamplePhotos from './components/ExamplePhotos';
import PermissionCard from './components/PermissionCard';

export default function Permissions({
  navigation,
}: ScreenProps<'Permissions'>): ReactElement {
  const { services, stores } = useAppContext();
  const saveJob = useJob('saveSettings');

  function finishOnboarding(routeNames: ('Camera' | 'Settings')[]): void {
    saveJob.run(() => stores.settings.update({ onboarded: true }));
    navigation.reset({
      index: routeNames.length - 1,
      routes: routeNames.map(name => ({ name })),
    });
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          <Image source={ILLUSTRATIONS.appMark} style={styles.mark} />
          <Typography variant="title">Waystamp</Typography>
        </View>
        <ExamplePhotos />
        <Typography role="heading" variant="display">
          Every photo shows{'\n'}where and when
        </Typography>
        <PermissionCard name="camera" />
        <PermissionCard name="location" />
        <View style={styles.privacy}>
          <Icon name="shield-lock-outline" color="onSurfaceVariant" />
          <Typography
            variant="footnote"
            color="onSurfaceVariant"
            style={styles.privacyText}
          >
            Photos stay on this phone.{' '}
            {describeNetworkUse(services.geocoder !== null)}
          </Typography>
        </View>
      </ScrollView>
      <Divider />
      <View style={styles.footer}>
        <Button
          label="Add name and logo"
          onPress={() => finishOnboarding(['Camera', 'Settings'])}
        />
        <TextButton
          label="Go to camera"
          onPress={() => finishOnboarding(['Camera'])}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  mark: { width: 36, height: 36 },
  privacy: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.xs },
  privacyText: { flex: 1 },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
