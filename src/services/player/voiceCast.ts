import type { Language, Voice } from "@/src/data/model";
import { messages } from "@/src/services/player/messages";
import type { PlayerPorts } from "@/src/services/player/ports";
import { chooseVoice, chosenVoiceId } from "@/src/services/speech/voiceChoice";

/** Who speaks each language. Listing voices is slow, so a list is kept until it is in doubt. */
export class VoiceCast {
  private voices: Voice[] = [];
  private listing: Promise<void> | null = null;
  private readonly toldRemoved = new Set<string>();

  constructor(private readonly ports: PlayerPorts) {}

  doubt(): void {
    this.listing = null;
  }

  ready(): Promise<void> {
    this.listing ??= this.ports.engine.listVoices().then((voices) => {
      this.voices = voices;
    });
    return this.listing;
  }

  voiceFor(language: Language): Voice | null {
    const chosenId = chosenVoiceId(this.ports.settings.getState(), language);
    const voice = chooseVoice(this.voices, language, chosenId);
    if (voice && chosenId && voice.identifier !== chosenId && !this.toldRemoved.has(chosenId)) {
      this.toldRemoved.add(chosenId);
      this.ports.tell(messages.voiceRemoved(voice));
    }
    return voice;
  }
}
