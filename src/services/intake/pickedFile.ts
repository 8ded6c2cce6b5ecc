import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";

export interface PickedFile {
  read(asset: DocumentPickerAsset): Promise<Uint8Array>;
  release(asset: DocumentPickerAsset): void;
}

export const pickedFile: PickedFile = {
  read: (asset) => new File(asset.uri).bytes(),
  release(asset) {
    // iOS always hands over a copy in tmp. Android hands over the listener's own file.
    if (Platform.OS === "ios") new File(asset.uri).delete();
  },
};
