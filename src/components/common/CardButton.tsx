import type { KeyboardEvent, ReactElement } from "react";
import { Platform } from "react-native";
import { TouchableRipple, type TouchableRippleProps } from "react-native-paper";

import { cardRipple } from "@/src/components/theme";

/** In a browser, only the role of button answers the space bar by itself. */
const SPACE_PRESSES = {
  onKeyDown: (event: KeyboardEvent<HTMLElement>) => {
    if (event.key !== " ") return;
    event.preventDefault();
    event.currentTarget.click();
  },
};

/** The pressable face of a card. */
export function CardButton({ role = "button", ...props }: TouchableRippleProps): ReactElement {
  const keys = Platform.OS === "web" && role !== "button" && SPACE_PRESSES;
  return <TouchableRipple role={role} rippleColor={cardRipple} {...keys} {...props} />;
}
