import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { FilePicker, PickedFile } from '../filePicker';

function getPickedFiles({ assets }: ImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map((asset) => ({
    uri: asset.uri,
    name: asset.fileName ?? null,
    sizeBytes: asset.fileSize ?? null,
    pixelCount: asset.width * asset.height,
  }));
}

export const nativeFilePicker: FilePicker = {
  async requestCameraPermission() {
    return (await ImagePicker.requestCameraPermissionsAsync()).granted;
  },

  async takePhoto() {
    return getPickedFiles(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
  },

  async pickPhotos(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    // Some Android galleries ignore selectionLimit.
    return getPickedFiles(result).slice(0, maxCount);
  },

  async pickDocument(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? null } : null;
  },

  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result !== null && 'assets' in result ? getPickedFiles(result) : [];
  },

  readBytes(uri) {
    return new File(uri).bytes();
  },

  removeTemporaryFile(uri) {
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
