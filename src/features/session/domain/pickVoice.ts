export interface ListedVoice {
  identifier: string;
  language: string;
  /** Only browsers give this. */
  localService?: boolean;
  isDefault?: boolean;
}

/**
 * The English voice to use, out of those that run on the device. Android's list does not say which do, but its
 * speech engine ends their names in "-local" or "-network", and lists a "-language" alias that may be either.
 */
export function pickVoice(voices: readonly ListedVoice[], locale: string): ListedVoice | undefined {
  const tagOf = ({ language }: ListedVoice) => language.replace('_', '-');
  const onDevice = voices.filter(
    (voice) =>
      /^en(-|$)/.test(tagOf(voice)) &&
      voice.localService !== false &&
      !/network|-language$/i.test(voice.identifier),
  );
  return (
    onDevice.find((voice) => voice.isDefault) ??
    onDevice.find((voice) => tagOf(voice) === locale) ??
    onDevice.find((voice) => tagOf(voice) === 'en-US') ??
    onDevice[0]
  );
}
