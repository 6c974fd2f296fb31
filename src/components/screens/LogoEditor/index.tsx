import { useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  ChoiceSelector,
  DiscardDialog,
  PromptDialog,
  RoundButton,
  ScreenLayout,
  ScrollBody,
  SectionHeading,
  TextButton,
  Typography,
  useGoBack,
  type Choice,
} from 'src/components/common';
import { MIN_SHARP_LOGO_LONG_EDGE_PX } from 'src/domain/logo/logoRules';
import { useAppContext, useDiscardGuard, useJob, useSettings } from 'src/hooks';
import { removeLogo, saveLogo } from 'src/operations/logo/storedLogo';
import type { LogoBackground, ScreenProps } from 'src/types';
import PhotoPreviews from './components/PhotoPreviews';
import ReportHeaderPreview from './components/ReportHeaderPreview';
import SourceCard from './components/SourceCard';
import { useLogoDraft } from './useLogoDraft';

const BACKGROUND_CHOICES: Choice<LogoBackground>[] = [
  { value: 'auto', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'none', label: 'None' },
];

const EXISTING_PHOTOS_TEXT =
  'Photos already taken keep the logo they were taken with.';

export default function LogoEditor({
  route,
}: ScreenProps<'LogoEditor'>): ReactElement {
  const goBack = useGoBack();
  const context = useAppContext();
  const hasSavedLogo = useSettings().logoUri !== null;
  const draft = useLogoDraft();
  const saveJob = useJob('saveLogo');
  const discardGuard = useDiscardGuard(draft.isChanged);
  const [isRemovePromptOpen, setIsRemovePromptOpen] = useState(false);

  const { source, preview, background, isProcessing } = draft;
  const isLowResolution =
    source !== null &&
    Math.max(source.size.width, source.size.height) <
      MIN_SHARP_LOGO_LONG_EDGE_PX;

  function commitChange(change: () => Promise<void>): void {
    setIsRemovePromptOpen(false);
    saveJob.run(async () => {
      await change();
      discardGuard.allowRemoval();
      goBack();
    });
  }

  const footer =
    source === null ? (
      <Button
        label="Choose logo"
        icon="image-plus-outline"
        isBusy={isProcessing}
        onPress={draft.chooseFile}
      />
    ) : (
      <Button
        label="Use this logo"
        isBusy={saveJob.isRunning}
        isDisabled={isProcessing}
        onPress={
          draft.isChanged
            ? () => commitChange(() => saveLogo(context, source, background))
            : goBack
        }
      />
    );

  return (
    <ScreenLayout
      title="Company logo"
      trailingAction={
        hasSavedLogo && (
          <RoundButton
            icon="trash-can-outline"
            label="Remove logo"
            onPress={() => setIsRemovePromptOpen(true)}
          />
        )
      }
      footer={footer}
    >
      <ScrollBody>
        {draft.errorMessage !== null && (
          <Banner tone="error" message={draft.errorMessage} />
        )}
        <SourceCard
          source={source}
          isTrimmed={draft.isTrimmed}
          isProcessing={isProcessing}
          onChoose={draft.chooseFile}
        />
        {isLowResolution && (
          <Banner
            tone="warning"
            message="This logo is small and may look blurry. Use a larger file if you have one."
          />
        )}
        {source !== null && (
          <>
            <SectionHeading title="Background" />
            <ChoiceSelector
              label="Background"
              choices={BACKGROUND_CHOICES}
              value={background}
              onChange={draft.setBackground}
            />
          </>
        )}
        <SectionHeading title="On photos" />
        <PhotoPreviews logo={preview} />
        <SectionHeading title="On reports" />
        <ReportHeaderPreview
          companyName={route.params.companyName}
          logo={preview}
          accentColor={source?.accentColor}
        />
        <Typography variant="caption" color="onSurfaceVariant" isCentered>
          {EXISTING_PHOTOS_TEXT}
        </Typography>
      </ScrollBody>
      {isRemovePromptOpen && (
        <PromptDialog
          title="Remove the logo?"
          message={`New photos and reports won’t show it. ${EXISTING_PHOTOS_TEXT}`}
          onDismiss={() => setIsRemovePromptOpen(false)}
        >
          <TextButton
            label="Cancel"
            onPress={() => setIsRemovePromptOpen(false)}
          />
          <TextButton
            label="Remove"
            color="error"
            onPress={() => commitChange(() => removeLogo(context))}
          />
        </PromptDialog>
      )}
      {discardGuard.prompt && (
        <DiscardDialog
          message="This logo isn’t saved. Tap “Use this logo” to keep it."
          {...discardGuard.prompt}
        />
      )}
    </ScreenLayout>
  );
}
