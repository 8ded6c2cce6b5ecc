import type { ReactElement } from "react";
import { View } from "react-native";

export function ReaderScreen(): ReactElement {
  return <View />;
}
