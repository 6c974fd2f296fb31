import type { ReactElement } from 'react';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Button, MessageView } from 'src/components/common';

export default function NoPhotosMessage(): ReactElement {
  const navigation = useNavigation();
  return (
    <MessageView
      icon="image-multiple-outline"
      title="No photos yet"
      message="Photos you take appear here, stamped with the time and place."
    >
      <Button
        label="Open camera"
        icon="camera-outline"
        size="inline"
        onPress={() => navigation.dispatch(StackActions.popToTop())}
      />
    </MessageView>
  );
}
