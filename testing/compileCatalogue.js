const { createCompiledCatalog } = require('@lingui/cli/api');
const { formatter } = require('@lingui/format-po');

/** A catalogue's messages by id, as the app has them. English is its own translation. */
function messagesIn(text) {
  const entries = Object.entries(formatter().parse(text, {}));
  return Object.fromEntries(entries.map(([id, { translation, message }]) => [id, translation || message]));
}

/** Does for Jest what Lingui's transformer does for Metro. */
module.exports = {
  messagesIn,
  process: (text) => ({ code: createCompiledCatalog('en', messagesIn(text), { namespace: 'cjs' }).source }),
};
