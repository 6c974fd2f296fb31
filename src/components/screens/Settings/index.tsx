import type { ReactElement } from 'react';
import { joiResolver } from '@hookform/resolvers/joi';
import { useForm } from 'react-hook-form';
import {
  Button,
  Card,
  DiscardDialog,
  FormInput,
  ScreenLayout,
  ScrollBody,
  SectionHeading,
  useGoBack,
} from 'src/components/common';
import { useAppContext, useDiscardGuard, useJob } from 'src/hooks';
import type { ScreenProps } from 'src/types';
import { settingsFormSchema } from 'src/utils/schema/forms';
import { MAX_TEXT_LENGTHS } from 'src/utils/schema/limits';
import DataCard from './components/DataCard';
import LogoRow from './components/LogoRow';
import PreferencesCard from './components/PreferencesCard';
import StampCard from './components/StampCard';
import { pickFormValues, type SettingsFormValues } from './settingsForm';

export default function Settings({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const goBack = useGoBack();
  const { settings } = useAppContext().stores;
  const saveJob = useJob('saveSettings');
  const { control, formState, getValues, handleSubmit, setFocus } =
    useForm<SettingsFormValues>({
      defaultValues: pickFormValues(settings.get()),
      resolver: joiResolver(settingsFormSchema),
      mode: 'onChange',
    });
  const discardGuard = useDiscardGuard(formState.isDirty);

  function saveSettings(values: SettingsFormValues): void {
    saveJob.run(() => {
      settings.update(values);
      discardGuard.allowRemoval();
      goBack();
    });
  }

  return (
    <ScreenLayout
      title="Profile & stamp"
      footer={<Button label="Save" onPress={handleSubmit(saveSettings)} />}
    >
      <ScrollBody>
        <Card>
          <FormInput
            control={control}
            name="inspectorName"
            label="Inspector name"
            placeholder="Your name"
            icon="account-outline"
            lengthLimit={MAX_TEXT_LENGTHS.inspectorName}
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('companyName')}
          />
          <FormInput
            control={control}
            name="companyName"
            label="Company"
            placeholder="Your company"
            icon="domain"
            lengthLimit={MAX_TEXT_LENGTHS.companyName}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
          />
          <LogoRow
            onPress={() =>
              navigation.navigate('LogoEditor', {
                companyName: getValues('companyName').trim(),
              })
            }
          />
        </Card>
        <SectionHeading title="Stamp" />
        <StampCard control={control} />
        <SectionHeading title="Formats and theme" />
        <PreferencesCard control={control} />
        <SectionHeading title="About your data" />
        <DataCard />
      </ScrollBody>
      {discardGuard.prompt && (
        <DiscardDialog
          message="Your changes to the profile and stamp aren’t saved."
          {...discardGuard.prompt}
        />
      )}
    </ScreenLayout>
  );
}
