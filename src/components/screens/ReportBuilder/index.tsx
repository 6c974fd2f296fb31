import { useState, type ReactElement } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import {
  Banner,
  Button,
  DiscardDialog,
  ProgressDialog,
  ScreenLayout,
  ScrollBody,
  SectionHeading,
} from 'src/components/common';
import { getPageCount } from 'src/domain/report/reportRules';
import {
  useAppContext,
  useDiscardGuard,
  useJob,
  useReportGeneration,
} from 'src/hooks';
import { deleteReport } from 'src/operations/reports/deleteReport';
import type { ScreenProps } from 'src/types';
import { formatCount, joinParts } from 'src/utils/format';
import { MAX_REPORT_PHOTO_COUNT } from 'src/utils/schema/limits';
import PendingAddressBanner from './components/PendingAddressBanner';
import PhotoList from './components/PhotoList';
import ReportFields from './components/ReportFields';
import { useReportForm, type ReportFormValues } from './useReportForm';

export default function ReportBuilder({
  navigation,
  route,
}: ScreenProps<'ReportBuilder'>): ReactElement {
  const context = useAppContext();
  const { services, stores } = context;
  // One id for the life of the screen, so that a retry replaces its own failed report.
  const [reportId] = useState(
    () => route.params.reportId ?? services.createId(),
  );
  const form = useReportForm(
    stores.reports.get(reportId),
    route.params.photoIds,
  );
  const [photoIds, perPage] = form.watch(['photoIds', 'perPage']);

  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const generation = useReportGeneration(reportId, setErrorMessage);
  const isNewReport = route.params.reportId === undefined;
  const discardGuard = useDiscardGuard(
    form.formState.isDirty || (isNewReport && photoIds.length > 1),
  );
  const deleteJob = useJob('deleteReport');
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  function generateReport(values: ReportFormValues): void {
    setErrorMessage(null);
    generation.startGeneration(
      { ...values, id: reportId, site: values.site || null },
      () => {
        discardGuard.allowRemoval();
        navigation.popTo('ReportPreview', { reportId });
      },
    );
  }

  function discardChanges(): void {
    if (isNewReport) {
      // A failed attempt has stored the report.
      deleteJob.run(() => deleteReport(context, reportId));
    }
    discardGuard.prompt?.onDiscard();
  }

  const footer = (
    <>
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
      <Button
        label={errorMessage === null ? 'Generate' : 'Retry'}
        isDisabled={photoIds.length === 0}
        onPress={form.handleSubmit(generateReport)}
      />
    </>
  );

  return (
    <ScreenLayout
      title={isNewReport ? 'New report' : 'Edit report'}
      footer={footer}
    >
      <ScrollBody ref={scrollRef}>
        <ReportFields form={form} />
        <PendingAddressBanner photoIds={photoIds} />
        <SectionHeading
          title={joinParts([
            formatCount(photoIds.length, 'photo'),
            formatCount(getPageCount(photoIds.length, perPage), 'page'),
          ])}
          action={{
            label: 'Add photos',
            isDisabled: photoIds.length >= MAX_REPORT_PHOTO_COUNT,
            onPress: () =>
              navigation.navigate('PhotoPicker', {
                excludedPhotoIds: photoIds,
              }),
          }}
        />
        <PhotoList form={form} scrollRef={scrollRef} />
      </ScrollBody>
      {generation.job && (
        <ProgressDialog
          title="Generating report"
          progress={generation.job.progress}
          onCancel={generation.job.cancel}
        />
      )}
      {discardGuard.prompt && (
        <DiscardDialog
          message="Your changes to this report aren’t saved."
          onKeepEditing={discardGuard.prompt.onKeepEditing}
          onDiscard={discardChanges}
        />
      )}
    </ScreenLayout>
  );
}
