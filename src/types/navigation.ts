import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RootStackParamList = {
  Permissions: undefined;
  Camera: undefined;
  Settings: undefined;
  /** `companyName` is the Settings form's text, which may not be saved yet. */
  LogoEditor: { companyName: string };
  PhotoDetail: { photoId: string; isNewCapture?: boolean };
  PhotoViewer: { photoId: string };
  Gallery: undefined;
  /** Ends in the Report Builder, passing the selection as `photoIds`. */
  PhotoPicker: { excludedPhotoIds: string[] };
  /** Each new `photoIds` value is appended to the form. `reportId` edits an existing report. */
  ReportBuilder: { photoIds: string[]; reportId?: string };
  ReportPreview: { reportId: string };
  Reports: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
