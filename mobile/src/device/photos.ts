import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { Photos } from './types';

const ADD_ONLY = true;

export const photos: Photos = {
  async save(imageUri) {
    const { granted } = await requestPermissionsAsync(ADD_ONLY, []);
    if (!granted) return 'denied';
    // Paintings are WebP, which not every photo library or print shop takes.
    const image = await ImageManipulator.manipulate(imageUri).renderAsync();
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 });
    await Asset.create(jpeg.uri);
    return 'saved';
  },
};
