import type { ReactElement } from "react";
import { TouchableRipple, type TouchableRippleProps } from "react-native-paper";

import { cardRipple } from "@/src/components/theme";

/** The pressable face of a card. */
export function CardButton(props: TouchableRippleProps): ReactElement {
  return <TouchableRipple role="button" rippleColor={cardRipple} {...props} />;
}
