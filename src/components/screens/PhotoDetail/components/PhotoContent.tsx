import { useState, type ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import {
  Banner,
  DiscardDialog,
  LabeledInput,
  ScrollBody,
} from 'src/components/common';
import { getStampChange } from 'src/domain/stamp/stampLines';
import { useAppContext, useDiscardGuard, useJob } from 'src/hooks';
import { retryAddress } from 'src/operations/address/resolvePendingAddresses';
import { SPACING } from 'src/theme';
import type { Photo, Size } from 'src/types';
import { MAX_TEXT_LENGTHS } from 'src/utils/schema/limits';
import { describeStampChange } from '../photoDisplay';
import { useNote } from '../useNote';
import type { StampJobs } from '../useStampJobs';
import MetadataCard from './MetadataCard';
import StampedImage from './StampedImage';

// The image takes the height that these leave, so the note stays above the keyboard.
const NOTE_AREA_HEIGHT = 140;
const BANNER_AREA_HEIGHT = 60;
const MIN_IMAGE_HEIGHT = 72;

interface PhotoContentProps {
  photo: Photo;
  jobs: StampJobs;
  isNewCapture: boolean;
}

export default function PhotoContent({
  photo,
  jobs,
  isNewCapture,
}: PhotoContentProps): ReactElement {
  const context = useAppContext();
  const note = useNote(photo);
  const addressRetryJob = useJob('retryAddress');
  const discardGuard = useDiscardGuard(note.errorMessage !== null);
  const { width, height } = useSafeAreaFrame();
  // A low first estimate keeps the focused note in view, so that nothing scrolls.
  const [viewportSize, setViewportSize] = useState<Size>({
    width,
    height: height / 2,
  });
  const [isEditingNote, setIsEditingNote] = useState(isNewCapture);

  const stampChange = getStampChange(photo);
  // A banner that appeared at the first keystroke would move the note field while the user types.
  const hasStampBanner =
    stampChange !== null && !(stampChange === 'note' && isEditingNote);
  const maxImageSize = {
    width: viewportSize.width - 2 * SPACING.lg,
    height: Math.max(
      MIN_IMAGE_HEIGHT,
      viewportSize.height -
        NOTE_AREA_HEIGHT -
        (hasStampBanner ? BANNER_AREA_HEIGHT : 0),
    ),
  };
  const noteCounter = `${note.text.length} / ${MAX_TEXT_LENGTHS.note}`;

  return (
    <ScrollBody onLayout={event => setViewportSize(event.nativeEvent.layout)}>
      <StampedImage
        photo={photo}
        maxSize={maxImageSize}
        isRestamping={jobs.isRestamping}
      />
      {hasStampBanner && (
        <Banner
          tone="primary"
          {...describeStampChange(stampChange, photo)}
          action={{
            label: 'Re-stamp',
            accessibilityLabel: 'Re-stamp now',
            isDisabled: jobs.isRestamping,
            onPress: jobs.startRestamping,
          }}
        />
      )}
      {note.errorMessage !== null && (
        <Banner
          tone="error"
          message={note.errorMessage}
          action={{
            label: 'Save note',
            onPress: () => note.changeText(note.text),
          }}
        />
      )}
      <LabeledInput
        label="Note"
        hint={
          note.text.length >= MAX_TEXT_LENGTHS.note
            ? `Limit reached · ${noteCounter}`
            : noteCounter
        }
        placeholder="What does this photo show?"
        multiline
        autoFocus={isNewCapture}
        maxLength={MAX_TEXT_LENGTHS.note}
        value={note.text}
        onChangeText={note.changeText}
        onFocus={() => setIsEditingNote(true)}
        onBlur={() => setIsEditingNote(false)}
      />
      {photo.addressState === 'failed' && (
        <Banner
          tone="warning"
          icon="map-marker-question-outline"
          message="No address was found."
          action={{
            label: 'Retry address',
            onPress: () =>
              addressRetryJob.run(() => retryAddress(context, photo.id)),
          }}
        />
      )}
      <MetadataCard photo={photo} />
      {discardGuard.prompt && (
        <DiscardDialog
          message="Your latest changes to the note couldn’t be saved."
          {...discardGuard.prompt}
        />
      )}
    </ScrollBody>
  );
}
