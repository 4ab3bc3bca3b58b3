import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { t } from '../i18n';
import { permissionOf } from '../services/device/permissions';
import { pickPicture } from '../services/device/pickers';

/** Picks a picture, and hands its bytes to `upload`. */
export function usePictureUpload(
  upload: (bytes: Uint8Array) => unknown,
): UseMutationResult<unknown, Error, 'camera' | void> {
  return useMutation({
    async mutationFn(from) {
      if (from && Platform.OS !== 'web' && (await permissionOf.camera.request()) !== 'granted')
        throw new Error(t('permissions.needed', { name: t('permissions.names.camera') }));
      const bytes = await pickPicture(from || 'library');
      return bytes && upload(bytes);
    },
  });
}
