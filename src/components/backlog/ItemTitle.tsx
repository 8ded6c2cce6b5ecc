import type { ReactElement } from "react";
import type { TextProps } from "react-native";

import { ItemText } from "@/src/components/reader/ItemText";
import type { Item } from "@/src/data/model";
import { hasJapanese } from "@/src/text/language";

/** A title's language may differ from that of its text, which a pending item does not have yet. */
export function ItemTitle({ item, ...props }: TextProps & { item: Item }): ReactElement {
  return (
    <ItemText {...props} language={hasJapanese(item.title) ? "ja" : "en"}>
      {item.title}
    </ItemText>
  );
}
