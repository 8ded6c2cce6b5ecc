import type { ReactElement } from "react";

import { Screen } from "@/src/components/common/Screen";
import { VoiceList } from "@/src/components/voices/VoiceList";
import { languageSchema } from "@/src/data/model";

export function VoicesScreen(): ReactElement {
  return (
    <Screen title="Voices">
      <VoiceList languages={languageSchema.options} />
    </Screen>
  );
}
