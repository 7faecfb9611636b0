import { limits } from '@reforco/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** The address of a small JPEG copy, which uploads at once on mobile data. Null if none is chosen. */
export async function pickPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  const picked = assets?.[0];
  if (!picked) return null;
  const shorterSide = picked.width < picked.height ? 'width' : 'height';
  const image = await ImageManipulator.manipulate(picked.uri)
    .resize({ [shorterSide]: limits.photoSide })
    .renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
  return uri;
}
