export const languages = ['en', 'fil'] as const;
export type Language = (typeof languages)[number];

/** Both languages stand side by side, so that neither can be left out. */
export type Phrase = readonly [english: string, filipino: string];
export type Phrases = Record<string, Phrase>;
export type PhraseValues = Record<string, string | number | Phrase>;

export function say(phrase: Phrase, language: Language, values: PhraseValues = {}): string {
  return phrase[language === 'en' ? 0 : 1].replace(/{{(\w+)}}/g, (placeholder, name: string) => {
    const value = values[name] ?? placeholder;
    return typeof value === 'object' ? say(value, language) : String(value);
  });
}
