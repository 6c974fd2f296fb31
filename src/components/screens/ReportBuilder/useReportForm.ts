import { useEffect, useState } from 'react';
import { joiResolver } from '@hookform/resolvers/joi';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { sortOldestFirst } from 'src/domain/gallery/photoDays';
import {
  hasHiddenCoordinates,
  type ReportDefinition,
} from 'src/domain/report/reportRules';
import { useAppContext } from 'src/hooks';
import type { Photo, Report } from 'src/types';
import { reportFormSchema } from 'src/utils/schema/forms';

export type ReportFormValues = Omit<ReportDefinition, 'id' | 'site'> & {
  site: string;
};

function createFormValues(report: Report | undefined): ReportFormValues {
  return {
    title: report?.title ?? '',
    site: report?.site ?? '',
    photoIds: report?.photoIds ?? [],
    perPage: report?.perPage ?? 1,
    includeCoords: report?.includeCoords ?? true,
  };
}

function appendPhotos(
  values: ReportFormValues,
  photos: Photo[],
): ReportFormValues {
  const addedIds = sortOldestFirst(photos).map(photo => photo.id);
  return {
    ...values,
    photoIds: Array.from(new Set([...values.photoIds, ...addedIds])),
    includeCoords: values.includeCoords && !hasHiddenCoordinates(photos),
  };
}

/** Starts from `report`, or empty, and appends each new `addedPhotoIds` oldest first. */
export function useReportForm(
  report: Report | undefined,
  addedPhotoIds: string[],
): UseFormReturn<ReportFormValues> {
  const { photos } = useAppContext().stores;
  const [defaultValues] = useState(() =>
    appendPhotos(createFormValues(report), photos.getMany(addedPhotoIds)),
  );
  const form = useForm<ReportFormValues>({
    defaultValues,
    resolver: joiResolver(reportFormSchema),
    mode: 'onChange',
  });

  const { getValues, setValue } = form;
  useEffect(() => {
    const values = appendPhotos(getValues(), photos.getMany(addedPhotoIds));
    setValue('photoIds', values.photoIds, { shouldDirty: true });
    setValue('includeCoords', values.includeCoords);
  }, [photos, addedPhotoIds, getValues, setValue]);

  return form;
}
