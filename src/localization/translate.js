import LocalizedStrings from 'react-localization';

/** One topic's strings in the phone's language, or in English where there is no translation. */
export const translate = languages =>
  new LocalizedStrings(languages, {
    customLanguageInterface: () => Intl.DateTimeFormat().resolvedOptions().locale,
    logsEnabled: false,
  });

/** Puts values into a string's `{placeholders}`. */
export const fill = (template, values) => template.replace(/\{(\w+)\}/g, (_, name) => values[name]);

/** Fills the `one` or `other` form of a string that has a `{count}`. */
export const counted = (forms, count, values) =>
  fill(count === 1 ? forms.one : forms.other, { count: count.toLocaleString(), ...values });
