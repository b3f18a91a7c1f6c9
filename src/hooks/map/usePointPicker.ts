import { useNavigation } from '@react-navigation/native';
import { useDialog } from '../../context/DialogContext';
import { useFormatContext } from '../../context/PreferencesContext';
import { useResultSender } from '../../context/ScreenResultContext';
import { formatCoordinates } from '../../domain/location/formatCoordinates';
import { MIN_PICK_ZOOM } from '../../domain/map/camera';
import type { MapCamera } from '../../domain/map/viewport';
import { useNotices } from '../ui/useNotices';

/** Returns pickCenter, which gives the centre of a camera to the form that waits for resultId. */
export function usePointPicker(resultId: string | undefined) {
  const { t, coordinateFormat } = useFormatContext();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const { showNotice } = useNotices();
  const sendCoordinates = useResultSender('coordinates');

  return async function pickCenter(
    { center, zoom }: MapCamera,
    { needsConfirmation = false } = {},
  ) {
    if (zoom < MIN_PICK_ZOOM) {
      showNotice(t('map.zoomInFirst'));
      return;
    }
    const isConfirmed =
      !needsConfirmation ||
      (await showDialog({
        title: t('map.confirmPoint'),
        message: formatCoordinates(center, coordinateFormat),
        confirmLabel: t('map.usePoint'),
      })) === 'confirm';
    // A second tap during the transition must not close the form as well.
    if (isConfirmed && resultId && navigation.isFocused()) {
      sendCoordinates(resultId, { lat: center.lat, lng: center.lng });
      navigation.goBack();
    }
  };
}
