import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { PickedFile } from './contracts';
import { files } from './files';

/** Null where the member cancels. */
export async function pickDocument(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  return asset ? { name: asset.name, size: asset.size ?? 0, read: () => files.read(asset.uri) } : null;
}

export async function pickPicture(from: 'library' | 'camera' = 'library'): Promise<Uint8Array | null> {
  const { assets } = await (from === 'camera' ? launchCameraAsync : launchImageLibraryAsync)({
    quality: 0.8,
    // Turns an iPhone's HEIC into JPEG.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0] ? files.read(assets[0].uri) : null;
}
