import type { ReactElement } from "react";
import type { TextProps } from "react-native";

import { ItemText } from "@/src/components/common/ItemText";
import { hasJapanese } from "@/src/text/language";

/** A title or a preview: the listener's words, whose language has not been worked out yet. */
export function UserText(props: TextProps & { children: string }): ReactElement {
  return <ItemText {...props} language={hasJapanese(props.children) ? "ja" : "en"} />;
}
