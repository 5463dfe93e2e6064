const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'en-GB', 'de', 'es', 'es-419', 'fr', 'id', 'ja', 'pt-BR'],
  catalogs: [
    {
      path: 'locales/{locale}',
      include: ['app', 'components', 'contexts', 'hooks', 'wording', 'utils'],
      exclude: ['**/*.test.*'],
    },
  ],
  // Without line numbers, a catalogue changes only when its messages do.
  format: formatter({ lineNumbers: false }),
  orderBy: 'message',
};
