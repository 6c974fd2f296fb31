import { useEffect } from 'react';
import { joiResolver } from '@hookform/resolvers/joi';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { sortOldestFirst } from 'src/domain/gallery/photoDays';
import {
  hasHiddenCoordinates,
  type ReportDefinition,
} from 'src/domain/report/reportRules';
import { useAppContext } from 'src/hooks';
import type { Report } from 'src/types';
import { reportFormSchema } from 'src/utils/schema/forms';

export type ReportFormValues = Omit<ReportDefinition, 'id' | 'site'> & {
  site: string;
};

/** Starts from `report`, or empty, and appends each new `addedPhotoIds` oldest first. */
export function useReportForm(
  report: Report | undefined,
  addedPhotoIds: string[],
): UseFormReturn<ReportFormValues> {
  const { photos } = useAppContext().stores;
  const form = useForm<ReportFormValues>({
    defaultValues: {
      title: report?.title ?? '',
      site: report?.site ?? '',
      photoIds: report?.photoIds ?? [],
      perPage: report?.perPage ?? 1,
      includeCoords: report?.includeCoords ?? true,
    },
    resolver: joiResolver(reportFormSchema),
    mode: 'onChange',
  });

  const { getValues, setValue } = form;
  useEffect(() => {
    const addedPhotos = sortOldestFirst(photos.getMany(addedPhotoIds));
    const previousIds = getValues('photoIds');
    const photoIds = new Set([
      ...previousIds,
      ...addedPhotos.map(photo => photo.id),
    ]);
    // The selection that opens an empty form is not an edit to ask about on Back.
    setValue('photoIds', Array.from(photoIds), {
      shouldDirty: previousIds.length > 0,
    });
    if (hasHiddenCoordinates(addedPhotos)) {
      setValue('includeCoords', false);
    }
  }, [photos, addedPhotoIds, getValues, setValue]);

  return form;
}
