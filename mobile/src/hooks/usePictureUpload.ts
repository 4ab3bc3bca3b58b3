import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { pickPicture } from '../services/device/pickers';

/** Picks a picture, and hands its bytes to `upload`. */
export function usePictureUpload(
  upload: (bytes: Uint8Array) => unknown,
): UseMutationResult<unknown, Error, void> {
  return useMutation({
    async mutationFn() {
      const bytes = await pickPicture();
      return bytes && upload(bytes);
    },
  });
}
