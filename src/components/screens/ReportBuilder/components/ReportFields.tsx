import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Controller, type UseFormReturn } from 'react-hook-form';
import {
  Card,
  ChoiceSelector,
  FormInput,
  SwitchRow,
  type Choice,
} from 'src/components/common';
import { SPACING } from 'src/theme';
import type { Report } from 'src/types';
import { MAX_TEXT_LENGTHS } from 'src/utils/schema/limits';
import type { ReportFormValues } from '../useReportForm';

const LAYOUT_CHOICES: Choice<Report['perPage']>[] = [
  { value: 1, label: '1 per page', icon: 'crop-portrait' },
  { value: 2, label: '2 per page', icon: 'view-agenda-outline' },
];

interface ReportFieldsProps {
  form: UseFormReturn<ReportFormValues>;
}

export default function ReportFields({
  form: { control, setFocus },
}: ReportFieldsProps): ReactElement {
  return (
    <>
      <Card>
        <FormInput
          control={control}
          name="title"
          label="Title"
          placeholder="What is this report about?"
          icon="format-title"
          lengthLimit={MAX_TEXT_LENGTHS.title}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('site')}
        />
        <FormInput
          control={control}
          name="site"
          label="Site or project (optional)"
          icon="map-marker-outline"
          lengthLimit={MAX_TEXT_LENGTHS.site}
          returnKeyType="done"
        />
      </Card>
      <Card style={styles.optionsCard}>
        <Controller
          control={control}
          name="perPage"
          render={({ field }) => (
            <ChoiceSelector
              label="Layout"
              choices={LAYOUT_CHOICES}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="includeCoords"
          render={({ field }) => (
            <SwitchRow
              label="Map coordinates line"
              description={
                field.value
                  ? 'Listed under each photo'
                  : 'Not listed. Stamps stay as they are.'
              }
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  optionsCard: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
